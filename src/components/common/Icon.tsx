import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { fontScaleLimits, useAppTheme, type ColorName } from '../../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the system's text size, for an icon on a line of text. */
  isInline?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'onSurface',
  isInline = false,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={fontScaleLimits.chrome}
      aria-hidden
    />
  );
}
