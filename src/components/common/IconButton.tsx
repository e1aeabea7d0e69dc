import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, useAppTheme, type ColorName } from '../../styles/theme';
import { describeUnreadCount } from '../../utils/describeUnreadCount';
import { Badge } from './Badge';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'primary';
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'onSurface',
  iconSize = 23,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      aria-label={label}
      accessibilityValue={describeUnreadCount(badgeCount)}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.surfaceVariant },
        style,
      ]}
    >
      {variant === 'primary' && <Gradient borderRadius={radii.round} />}
      <Icon name={icon} size={iconSize} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: { position: 'absolute', top: 0, right: -2 },
});
