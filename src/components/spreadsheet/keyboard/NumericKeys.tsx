import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorCommand } from '../../../domain/spreadsheet/editor/editorState';
import { KeyRows, type KeyProps } from './Key';

const OPERATORS = {
  equals: { symbol: '=', text: '=' },
  openBracket: { symbol: '(', text: '(' },
  closeBracket: { symbol: ')', text: ')' },
  colon: { symbol: ':', text: ':' },
  multiply: { symbol: '×', text: '*' },
  divide: { symbol: '÷', text: '/' },
  plus: { symbol: '+', text: '+' },
  minus: { symbol: '−', text: '-' },
  percent: { symbol: '%', text: '%' },
  comma: { symbol: ',', text: ',' },
  point: { symbol: '.', text: '.' },
} as const;

type NumericKeysProps = {
  isFormula: boolean;
  decimalSeparator: string;
  currencySymbol: string;
  onCommand(command: EditorCommand): void;
};

export function NumericKeys({
  isFormula,
  decimalSeparator,
  currencySymbol,
  onCommand,
}: NumericKeysProps): ReactElement {
  const { t } = useTranslation('spreadsheet');

  const createTextKey = (text: string): KeyProps => ({
    label: text,
    symbol: text,
    onPress: () => onCommand({ type: 'insertText', text }),
  });
  const createOperatorKey = (name: keyof typeof OPERATORS): KeyProps => ({
    ...createTextKey(OPERATORS[name].text),
    label: t(`keys.${name}`),
    symbol: OPERATORS[name].symbol,
    tone: 'accent',
  });
  const createDigitKeys = (digits: string): KeyProps[] => [...digits].map(createTextKey);

  // Formulas always use a decimal point, because the comma separates arguments.
  const [decimalName, otherName] =
    decimalSeparator === ',' && !isFormula
      ? (['comma', 'point'] as const)
      : (['point', 'comma'] as const);
  const currencyKey: KeyProps = isFormula
    ? {
        label: t('keys.absolute'),
        symbol: '$',
        onPress: () => onCommand({ type: 'toggleAbsolute' }),
      }
    : { ...createTextKey(currencySymbol), label: t('keys.currency') };

  const rows: KeyProps[][] = [
    [
      createOperatorKey('equals'),
      createOperatorKey('openBracket'),
      ...createDigitKeys('789'),
      {
        label: t('keys.backspace'),
        icon: 'backspace-outline',
        isRepeating: true,
        onPress: () => onCommand({ type: 'deleteBackward' }),
      },
    ],
    [
      createOperatorKey('colon'),
      createOperatorKey('closeBracket'),
      ...createDigitKeys('456'),
      createOperatorKey('percent'),
    ],
    [
      createOperatorKey('multiply'),
      createOperatorKey('divide'),
      ...createDigitKeys('123'),
      { ...currencyKey, tone: 'accent' },
    ],
    [
      createOperatorKey('plus'),
      createOperatorKey('minus'),
      createOperatorKey(otherName),
      createTextKey('0'),
      { ...createOperatorKey(decimalName), tone: 'plain' },
      {
        label: t('keys.enter'),
        icon: 'keyboard-return',
        tone: 'primary',
        onPress: () => onCommand({ type: 'nextRow' }),
      },
    ],
  ];
  return <KeyRows rows={rows} />;
}
