import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/common';
import { FormatPanel } from '../../components/spreadsheet/FormatPanel';
import { FunctionKeys } from '../../components/spreadsheet/keyboard/FunctionKeys';
import { NavigationKeys } from '../../components/spreadsheet/keyboard/NavigationKeys';
import { NumericKeys } from '../../components/spreadsheet/keyboard/NumericKeys';
import { PanelFrame } from '../../components/spreadsheet/PanelFrame';
import { getNamePrefix } from '../../domain/spreadsheet/editor/editedText';
import {
  getDecimalSeparator,
  getDefaultCurrencySymbol,
} from '../../domain/spreadsheet/numberFormats';
import type { FunctionInfo } from '../../formula';
import { isKeyboardMode, KEYBOARD_MODES } from '../../hooks/spreadsheet/useInputPanel';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type InputPanelViewProps = {
  spreadsheet: Spreadsheet;
  recentFunctions: readonly FunctionInfo[];
  onFunctionSelect(functionInfo: FunctionInfo): void;
};

/** The custom keyboard in its current mode, or the format panel. */
export function InputPanelView({
  spreadsheet,
  recentFunctions,
  onFunctionSelect,
}: InputPanelViewProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const { workbook, editor, input, runCommand, runAction, setOverlay } = spreadsheet;
  const { model } = workbook;
  const { panel } = input;
  const { sheetId, selection, session } = editor.state;
  const currencySymbol = useLocales()[0].currencySymbol ?? getDefaultCurrencySymbol(model.locale);
  const isLargeText = useIsLargeText();

  useAndroidBack(() => editor.dispatch({ type: 'commit' }) && input.showPanel('toolbar'));

  if (!isKeyboardMode(panel)) {
    return (
      <FormatPanel
        format={model.getContent(sheetId, selection.anchor).format}
        locale={model.locale}
        currencySymbol={currencySymbol}
        onFormat={spreadsheet.applyFormat}
        onDecimalChange={spreadsheet.changeDecimals}
      />
    );
  }
  return (
    <PanelFrame hasKeys={panel !== 'text'}>
      <SegmentedControl
        label={t('keyboard.label')}
        options={KEYBOARD_MODES.map((mode) => ({
          value: mode,
          label: t(`keyboard.${mode === 'functions' && isLargeText ? 'shortFunctions' : mode}`),
        }))}
        value={panel}
        onChange={spreadsheet.showKeyboard}
      />
      {panel === 'numeric' && (
        <NumericKeys
          isFormula={session?.edited.text.startsWith('=') ?? false}
          decimalSeparator={getDecimalSeparator(model.locale)}
          currencySymbol={currencySymbol}
          onCommand={runCommand}
        />
      )}
      {panel === 'functions' && (
        <FunctionKeys
          namePrefix={session ? getNamePrefix(session.edited) : ''}
          recentFunctions={recentFunctions}
          onSelect={onFunctionSelect}
          onSearch={() => setOverlay({ type: 'functionSearch' })}
        />
      )}
      {panel === 'navigation' && (
        <NavigationKeys onCommand={runCommand} onClear={() => runAction('clear')} />
      )}
    </PanelFrame>
  );
}
