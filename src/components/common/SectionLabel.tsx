import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { spacing, type ColorName } from '../../styles/theme';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  count?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({
  label,
  count,
  color = 'onSurfaceVariant',
  style,
}: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="sectionLabel" color={color} style={[styles.label, style]}>
      {count === undefined ? label : `${label} · ${count}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
});
