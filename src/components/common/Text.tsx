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

const variantScaleLimits: Partial<Record<TextVariant, number>> = {
  screenTitle: fontScaleLimits.chrome,
  header: fontScaleLimits.chrome,
  title: fontScaleLimits.title,
};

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
      maxFontSizeMultiplier={variantScaleLimits[variant] ?? fontScaleLimits.content}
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
