import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, Text as NativeText, View } from 'react-native';

import type { ReferenceHighlight } from '../../domain/spreadsheet/editor/formulaSyntax';
import { getReferenceColors } from '../../styles/cellColors';
import { fontScaleLimits, useAppTheme } from '../../styles/theme';
import { Text, TextInput, type TextInputProps } from '../common';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 11;
const MAX_HEIGHT = 3 * LINE_HEIGHT + 2 * VERTICAL_PADDING;

type FormulaTextProps = { text: string; highlights: readonly ReferenceHighlight[] };

function colorReferences({ text, highlights }: FormulaTextProps, isDark: boolean): ReactNode[] {
  const parts = highlights.flatMap(({ start, end, colorIndex }, index) => [
    text.slice(highlights[index - 1]?.end ?? 0, start),
    <NativeText key={start} style={{ color: getReferenceColors(colorIndex, isDark).text }}>
      {text.slice(start, end)}
    </NativeText>,
  ]);
  return [...parts, text.slice(highlights.at(-1)?.end ?? 0)];
}

/** The content of the formula bar for someone who cannot edit it. */
export function FormulaText(props: FormulaTextProps): ReactElement {
  const { dark } = useAppTheme();
  return (
    <ScrollView style={styles.scroller}>
      <Text selectable maxFontSizeMultiplier={fontScaleLimits.chrome} style={styles.text}>
        {colorReferences(props, dark)}
      </Text>
    </ScrollView>
  );
}

/** A growing text input that draws each reference in its colour. */
export function FormulaInput({
  text,
  highlights,
  isCaretAtEnd,
  ...inputProps
}: FormulaTextProps & TextInputProps & { isCaretAtEnd: boolean }): ReactElement {
  const { colors, dark } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  const coloredText = colorReferences({ text, highlights }, dark);

  if (Platform.OS !== 'web') {
    return (
      <TextInput
        multiline
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        selectionColor={colors.primary}
        {...inputProps}
        style={[styles.text, styles.scroller]}
      >
        <NativeText>{coloredText}</NativeText>
      </TextInput>
    );
  }

  // A browser's input has one colour, so transparent text lies over a coloured copy of itself.
  const overlayStyle = { color: 'transparent', caretColor: colors.primary };
  return (
    <ScrollView
      ref={scrollRef}
      style={styles.scroller}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() =>
        isCaretAtEnd && scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      <View>
        <Text aria-hidden maxFontSizeMultiplier={fontScaleLimits.chrome} style={styles.text}>
          {coloredText}{' '}
        </Text>
        <TextInput
          multiline
          maxFontSizeMultiplier={fontScaleLimits.chrome}
          {...inputProps}
          value={text}
          style={[styles.text, styles.overlay, overlayStyle]}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: MAX_HEIGHT },
  text: {
    minHeight: LINE_HEIGHT + 2 * VERTICAL_PADDING,
    paddingHorizontal: 12,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
  },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
