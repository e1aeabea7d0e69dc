import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  defineStyles,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  useStyles,
} from '../../styles/theme';
import { Pressable } from './Pressable';
import { useClearanceStore } from './snackbarClearance';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export interface SnackbarContent {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

interface SnackbarProps {
  content: SnackbarContent;
  onDismiss: () => void;
}

export function Snackbar({ content, onDismiss }: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { clearance } = useClearanceStore();
  const action = content.onUndo ? { label: t('undo'), onPress: content.onUndo } : content.action;
  const durationMs = action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [content, durationMs, onDismiss]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.layer, { bottom: insets.bottom + clearance }]}
    >
      <View role="status" style={styles.snackbar}>
        <Text
          color="inverseOnSurface"
          numberOfLines={4}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
          style={styles.message}
        >
          {content.message}
        </Text>
        {action && (
          <Pressable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text
              variant="rowTitle"
              color="inversePrimary"
              maxFontSizeMultiplier={fontScaleLimits.chrome}
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: sizes.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 14, fontSize: 14 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
  },
}));
