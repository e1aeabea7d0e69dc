import type { ReactElement } from 'react';
import { fontScaleLimits } from '../../styles/theme';
import { Text, type TextProps } from './Text';

/** The secondary line of a header or of a bar that does not scroll. */
export function Subtitle(textProps: TextProps): ReactElement {
  return (
    <Text
      variant="secondary"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.chrome}
      {...textProps}
    />
  );
}
