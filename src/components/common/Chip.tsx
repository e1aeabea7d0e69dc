import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useAppTheme, type ColorName } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** The background while not selected. */
  background?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  background = 'surfaceVariant',
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const foreground = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : background] }]}>
        {icon && <Icon isInline name={icon} size={16} color={foreground} />}
        <Text variant="secondary" weight="semibold" color={foreground} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
  },
});
