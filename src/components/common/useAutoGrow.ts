import { useState } from 'react';
import { Platform, type StyleProp, type TextStyle } from 'react-native';
import type { TextInputProps } from './TextInput';

/**
 * The props of a multiline input that grows with `value`, up to the `maxHeight` in `style`. A native
 * input does so by itself, but a browser's needs an explicit height.
 */
export function useAutoGrow(value: string, style: StyleProp<TextStyle>): TextInputProps {
  const [contentHeight, setContentHeight] = useState<number>();
  if (Platform.OS !== 'web') return { multiline: true, style };
  return {
    multiline: true,
    numberOfLines: 1,
    onContentSizeChange: (event) => setContentHeight(event.nativeEvent.contentSize.height),
    style: [style, value !== '' && { height: contentHeight }],
  };
}
