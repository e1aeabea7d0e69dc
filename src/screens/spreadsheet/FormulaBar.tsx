import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Pill } from '../../components/common';
import { FormulaInput, FormulaText } from '../../components/spreadsheet/FormulaInput';
import { KeyCapture } from '../../components/spreadsheet/KeyCapture';
import { createKeyProps } from '../../components/spreadsheet/keyPress';
import { getSheetOrThrow, getSheetSize } from '../../domain/spreadsheet';
import type { ReferenceHighlight } from '../../domain/spreadsheet/editor/formulaSyntax';
import type { KeyPress } from '../../domain/spreadsheet/editor/hardwareKeys';
import { formatSelection } from '../../domain/spreadsheet/editor/selection';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { FormulaBarButtons } from './FormulaBarButtons';

/** Longer text needs several lines on a phone, so it also gets the width of the label and a button. */
const LONG_TEXT_LENGTH = 40;

type FormulaBarProps = {
  spreadsheet: Spreadsheet;
  text: string;
  highlights: readonly ReferenceHighlight[];
};

export function FormulaBar({ spreadsheet, text, highlights }: FormulaBarProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const styles = useStyles(createStyles);
  const { editor, input, canEdit, overlay, runCommand, pressKey } = spreadsheet;
  const { layout, sheetId, selection, session, navigationCount } = editor.state;
  const label = formatSelection(selection, getSheetSize(getSheetOrThrow(layout, sheetId)));
  const isLargeText = useIsLargeText();
  const usesSystemKeyboard = input.panel === 'text';
  const isExpanded = useColumnCount() === 1 && session !== null && text.length > LONG_TEXT_LENGTH;
  const isTyping = session !== null || usesSystemKeyboard;

  // In a browser every pressed button takes the focus, so it is handed back after each command.
  const inputRef = useRef<TextInput>(null);
  const captureRef = useRef<TextInput>(null);
  const canTakeFocus = useIsFocused() && overlay === null;
  const editedText = session?.edited;
  useEffect(() => {
    if (canTakeFocus) (isTyping ? inputRef : captureRef).current?.focus();
  }, [canTakeFocus, isTyping, input.panel, navigationCount, editedText]);

  function handleInputKey(press: KeyPress): boolean {
    if (editor.getState().session) return pressKey(press);
    // The system keyboard stays open between cells, where Enter goes on and the rest edits the text.
    if (press.key === 'Enter') runCommand({ type: 'nextRow' });
    return press.key === 'Enter' || (press.key === 'Tab' && pressKey(press));
  }

  function changeText(nextText: string): void {
    // iOS and Android deliver the Tab key as a character.
    const isTab = nextText !== text && nextText.replace('\t', '') === text;
    runCommand(isTab ? { type: 'nextCell' } : { type: 'replaceText', text: nextText });
  }

  return (
    <View style={styles.bar}>
      <KeyCapture
        ref={captureRef}
        label={t('bar.selection', { label })}
        onKey={(press) => {
          const isHandled = pressKey(press);
          if (isHandled) input.reportHardwareKeyboard();
          return isHandled;
        }}
        onType={(typedText) => {
          input.reportHardwareKeyboard();
          runCommand({ type: 'insertText', text: typedText });
        }}
        onPaste={spreadsheet.pasteText}
      />
      {!isExpanded && (
        <View testID="selection-label" style={styles.label}>
          <Pill label={label} tone="primary" />
        </View>
      )}
      <View style={styles.field}>
        {canEdit || session ? (
          <FormulaInput
            // Only a newly focused input shows or hides the system keyboard.
            key={String(usesSystemKeyboard)}
            ref={inputRef}
            {...createKeyProps(handleInputKey)}
            text={text}
            highlights={highlights}
            isCaretAtEnd={session?.edited.caret.end === text.length}
            aria-label={t('bar.label')}
            placeholder={t(isLargeText ? 'bar.shortPlaceholder' : 'bar.placeholder')}
            inputMode={usesSystemKeyboard ? 'text' : 'none'}
            returnKeyType="next"
            autoCapitalize={text.startsWith('=') ? 'none' : 'sentences'}
            autoCorrect={false}
            spellCheck={false}
            selection={session?.isCaretControlled ? session.edited.caret : undefined}
            onFocus={() =>
              !editor.getState().session && !usesSystemKeyboard && spreadsheet.editActiveCell()
            }
            onPressIn={() => session && input.suggestKeyboard(text)}
            onChangeText={changeText}
            onSelectionChange={({ nativeEvent }) =>
              runCommand({ type: 'moveCaret', caret: nativeEvent.selection })
            }
          />
        ) : (
          <FormulaText text={text} highlights={highlights} />
        )}
      </View>
      <FormulaBarButtons spreadsheet={spreadsheet} text={text} isStacked={isExpanded} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  label: { minWidth: 34, maxWidth: '38%', alignItems: 'center', marginRight: spacing.sm },
  field: { flex: 1, borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
}));
