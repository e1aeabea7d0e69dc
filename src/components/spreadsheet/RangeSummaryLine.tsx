import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatValue, type GridRange } from '../../domain/spreadsheet';
import { getNumberFormatKind } from '../../domain/spreadsheet/numberFormats';
import { summarizeRange } from '../../domain/spreadsheet/scanning';
import { useSlicedTask } from '../../hooks/spreadsheet/useSlicedTask';
import type { WorkbookSnapshot } from '../../hooks/spreadsheet/workbookStore';
import { fontScaleLimits } from '../../styles/theme';
import { Text } from '../common';
import { StatusLine, StatusRow } from './StatusLine';

const SUMMARY_DIGIT_COUNT = 7;

type RangeSummaryLineProps = GridRange & { workbook: WorkbookSnapshot; sheetId: string };

export function RangeSummaryLine({
  workbook,
  sheetId,
  top,
  left,
  bottom,
  right,
}: RangeSummaryLineProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const summary = useSlicedTask(
    useCallback(
      () => summarizeRange(workbook.model, sheetId, { top, left, bottom, right }),
      [workbook, sheetId, top, left, bottom, right],
    ),
  );
  if (!summary) return <StatusLine icon="sigma">{t('summary.calculating')}</StatusLine>;

  const { sum, numberCount, valueCount, numberFormat } = summary;
  const { locale } = workbook.model;
  const kind = getNumberFormatKind(numberFormat);
  const isPlainNumber = kind === 'automatic' || kind === 'number';
  // A sum of dates is no date, and an average of whole numbers needs decimals.
  const sumText = formatValue(sum, kind === 'date' ? null : numberFormat, locale);
  const average = sum / numberCount;
  const averageText = isPlainNumber
    ? formatValue(Number(average.toPrecision(SUMMARY_DIGIT_COUNT)), null, locale)
    : formatValue(average, numberFormat, locale);
  const figures = [
    ...(numberCount > 0
      ? ([
          ['sum', sumText],
          ['average', averageText],
        ] as const)
      : []),
    ['count', formatValue(valueCount, '#,##0', locale)] as const,
  ];
  return (
    <StatusRow>
      {figures.map(([name, text]) => (
        <Text
          key={name}
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={fontScaleLimits.chrome}
          style={styles.figure}
        >
          {t(`summary.${name}`)}{' '}
          <Text
            variant="secondary"
            weight="semibold"
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {text}
          </Text>
        </Text>
      ))}
    </StatusRow>
  );
}

const styles = StyleSheet.create({ figure: { marginRight: 6 } });
