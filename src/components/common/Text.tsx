import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  fontScaleLimits,
  typography,
  useAppTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../styles/theme';

const HEADING_VARIANTS: readonly TextVariant[] = ['screenTitle', 'title', 'header'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        fontScaleLimits[HEADING_VARIANTS.includes(variant) ? 'chrome' : 'content']
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
