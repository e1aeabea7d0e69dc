import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  defineStyles,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  useStyles,
} from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'onSurface';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={fontScaleLimits.chrome}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.outlineVariant },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3, borderRadius: radii.card },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card - 3,
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
