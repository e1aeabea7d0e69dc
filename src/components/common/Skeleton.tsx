import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles, radii, sizes, spacing, useStyles } from '../../styles/theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const COMPOSER_CLEARANCE = 80;
const LINE_WIDTHS = ['62%', '88%', '74%', '94%', '48%'] as const;

interface SkeletonProps {
  /** `rows` resembles a list of cards, `text` a page of paragraphs and `messages` a chat. */
  variant?: 'rows' | 'text' | 'messages';
  count?: number;
  style?: StyleProp<ViewStyle>;
}

/** The loading state, for when nothing is cached. */
export function Skeleton({ variant = 'rows', count = 5, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, variant === 'messages' && styles.messageList, style, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => {
        const width = LINE_WIDTHS[index % LINE_WIDTHS.length];
        if (variant === 'text') {
          return <View key={index} style={[styles.line, styles.textLine, { width }]} />;
        }
        if (variant === 'messages') {
          return (
            <View key={index} style={[styles.message, index % 3 === 2 && styles.ownMessage]}>
              <View style={[styles.bubble, { width }]} />
            </View>
          );
        }
        return (
          <Card key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, { width }]} />
            </View>
          </Card>
        );
      })}
    </Animated.View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  list: { gap: spacing.sm, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  lines: { flex: 1, gap: 10 },
  line: { height: 11, borderRadius: radii.round, backgroundColor: colors.outlineVariant },
  titleLine: { width: '42%' },
  messageList: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingBottom: COMPOSER_CLEARANCE,
  },
  message: { width: '70%' },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: { height: 39, borderRadius: radii.bubble, backgroundColor: colors.outlineVariant },
  textLine: { height: 14, marginVertical: spacing.xs },
}));
