import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  centeredColumn,
  defineStyles,
  fontScaleLimits,
  radii,
  spacing,
  TRANSITION_DURATION_MS,
  useStyles,
} from '../../styles/theme';
import { Gradient, Text } from '../common';

interface TaskProgressProps {
  doneCount: number;
  totalCount: number;
}

export function TaskProgress({ doneCount, totalCount }: TaskProgressProps): ReactElement {
  const { t } = useTranslation('tasks');
  const styles = useStyles(createStyles);
  const label = t('progress', { doneCount, totalCount });
  const percentage = (100 * doneCount) / totalCount;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: TRANSITION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.row}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]}>
          <Gradient borderRadius={radii.round} />
        </Animated.View>
      </View>
      <Text
        variant="secondary"
        weight="semibold"
        color={doneCount === totalCount ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: {
    ...centeredColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  track: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.outlineVariant },
  fill: { height: '100%' },
  label: { fontVariant: ['tabular-nums'] },
}));
