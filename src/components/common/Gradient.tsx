import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../styles/theme';

/** Fills its parent with the primary gradient. Render it as the first child. */
export function Gradient({ borderRadius }: { borderRadius: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.primaryGradientStart, colors.primaryGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
