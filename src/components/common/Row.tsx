import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';

export const ROW_TILE_SIZE = 32;

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a check mark in place of `trailing`. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  isDestructive,
  isDisabled,
  isSelected,
  onPress,
}: RowProps): ReactElement {
  const hasChevron =
    onPress !== undefined && trailing === undefined && !isDestructive && !isSelected;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} size={ROW_TILE_SIZE} />}
      <View style={styles.text}>
        <Text weight="medium" color={isDestructive ? 'error' : 'onSurface'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {isSelected ? <Icon name="check" color="primary" /> : trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="onSurfaceVariant" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  text: { flex: 1 },
});
