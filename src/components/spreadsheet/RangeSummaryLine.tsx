import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GridRange } from '../../domain/spreadsheet';
import { listSummaryFigures, summarizeRange } from '../../domain/spreadsheet/rangeSummary';
import { useSlicedTask } from '../../hooks/spreadsheet/useSlicedTask';
import type { WorkbookSnapshot } from '../../hooks/spreadsheet/workbookStore';
import { fontScaleLimits } from '../../styles/theme';
import { Text } from '../common';
import { StatusLine, StatusRow } from './StatusLine';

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

  return (
    <StatusRow>
      {listSummaryFigures(summary, workbook.model.locale).map(({ name, text }) => (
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
