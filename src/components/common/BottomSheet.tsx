import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useColumnCount } from '../../hooks/useColumnCount';
import {
  defineStyles,
  radii,
  spacing,
  TRANSITION_DURATION_MS,
  useStyles,
} from '../../styles/theme';
import { CloseButton } from './CloseButton';
import { Overlay } from './Overlay';
import { SheetHandle } from './SheetHandle';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the close button. */
  actions?: ReactNode;
  /** `content` fits and scrolls its padded children. `full` is a tall frame for a list. */
  height?: 'content' | 'full';
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet, open while it is mounted. Keep a text input's state in a component inside the
 * sheet: state from outside arrives one render late through the portal, which moves the caret.
 */
export function BottomSheet({
  title,
  subtitle,
  actions,
  height = 'content',
  footer,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCentered = useColumnCount() > 1;
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  const progress = useDerivedValue(() => 1 - offset.get() / windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  function dismissSheet(): void {
    offset.set(withTiming(windowHeight, TIMING, () => scheduleOnRN(onClose)));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismissSheet();
      else offset.set(withTiming(0, TIMING));
    });

  return (
    <Overlay
      label={title}
      alignment={isCentered ? 'center' : 'bottom'}
      progress={progress}
      onDismiss={dismissSheet}
    >
      <Animated.View
        style={[
          styles.sheet,
          height === 'full' && styles.fullSheet,
          isCentered ? styles.centeredSheet : { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            {!isCentered && <SheetHandle />}
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle !== undefined && <Subtitle numberOfLines={2}>{subtitle}</Subtitle>}
              </View>
              {actions}
              <CloseButton label={t('close')} onPress={dismissSheet} />
            </View>
          </View>
        </GestureDetector>
        <SafeAreaInsetsContext value={NO_INSETS}>
          {height === 'full' ? (
            <View style={styles.fullContent}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              {children}
            </ScrollView>
          )}
          {footer}
        </SafeAreaInsetsContext>
      </Animated.View>
    </Overlay>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullSheet: { flex: 1, maxHeight: 720 },
  centeredSheet: { borderRadius: radii.sheet },
  dragArea: { paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  fullContent: { flex: 1 },
  scrollContent: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
}));
