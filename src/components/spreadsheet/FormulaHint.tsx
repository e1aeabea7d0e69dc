import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canPickReference,
  getNamePrefix,
  getTextBeforeCaret,
  type EditedText,
} from '../../domain/spreadsheet/editor/editedText';
import { findEnclosingCall } from '../../domain/spreadsheet/editor/formulaSyntax';
import {
  getParameterIndex,
  listFunctionsByPrefix,
  listParameterLabels,
} from '../../domain/spreadsheet/editor/functionSearch';
import { findFunction, type FunctionInfo } from '../../formula';
import { fontScaleLimits } from '../../styles/theme';
import { Chip, Text } from '../common';
import { StatusLine, StatusRow } from './StatusLine';

const SUGGESTION_COUNT = 6;

type FormulaHintProps = {
  edited: EditedText;
  /** Absent while the function keyboard lists the matches itself. */
  onSuggestionPress?(functionInfo: FunctionInfo): void;
};

/** Matching functions while a name is typed, and else the argument that the caret is in. */
export function FormulaHint({ edited, onSuggestionPress }: FormulaHintProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const namePrefix = getNamePrefix(edited);
  const suggestions = namePrefix === '' ? [] : listFunctionsByPrefix(namePrefix);
  if (onSuggestionPress && suggestions.length > 0) {
    return (
      <StatusRow>
        {suggestions.slice(0, SUGGESTION_COUNT).map((functionInfo) => (
          <Chip
            key={functionInfo.name}
            label={functionInfo.name}
            background="primaryContainer"
            onPress={() => onSuggestionPress(functionInfo)}
          />
        ))}
      </StatusRow>
    );
  }

  const call = findEnclosingCall(getTextBeforeCaret(edited));
  const functionInfo = call && findFunction(call.functionName);
  if (!call || !functionInfo) {
    const isPicking = canPickReference(edited);
    return (
      <StatusLine icon={isPicking ? 'gesture-tap' : 'function-variant'}>
        {t(isPicking ? 'hints.pick' : 'hints.continue')}
      </StatusLine>
    );
  }

  const labels = listParameterLabels(functionInfo);
  const currentIndex = getParameterIndex(functionInfo, call.argumentIndex);
  if (currentIndex >= Math.max(labels.length, 1)) {
    return (
      <StatusLine icon="alert-outline" tone="warning">
        {t('hints.tooManyArguments', { name: functionInfo.name })}
      </StatusLine>
    );
  }
  // One line, so that the grid keeps its room: earlier parameters give way to the current one.
  const precedingLabels = currentIndex > 1 ? ['…'] : labels.slice(0, currentIndex);
  const textProps = {
    variant: 'secondary',
    maxFontSizeMultiplier: fontScaleLimits.chrome,
  } as const;
  return (
    <StatusLine icon="function-variant" lineCount={1}>
      <Text {...textProps} weight="semibold">
        {functionInfo.name}
      </Text>
      ({precedingLabels.map((label) => `${label}, `)}
      <Text {...textProps} testID="current-argument" weight="bold" color="primary">
        {labels[currentIndex]}
      </Text>
      {labels.slice(currentIndex + 1).map((label) => `, ${label}`)})
    </StatusLine>
  );
}
