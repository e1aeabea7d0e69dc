import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, tones, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  style,
}: PillProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon isInline name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon isInline name={trailingIcon} size={14} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
