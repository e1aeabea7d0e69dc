import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DEFAULT_COLUMN_WIDTH, listIndexes } from '../../../domain/spreadsheet';
import { defineStyles, radii, sizes, spacing, useStyles } from '../../../styles/theme';
import { ROW_HEADER_WIDTH } from './gridStyles';

const FILLED_ROW_COUNT = 7;
const BAR_WIDTHS = ['84%', '52%', '68%'] as const;

/** The loading state of a spreadsheet: an empty grid with bars in place of values. */
export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  // Line 0 of each axis is its header.
  const rowIndexes = listIndexes(0, Math.ceil(height / sizes.touchTarget));
  const columnIndexes = listIndexes(1, Math.ceil(width / DEFAULT_COLUMN_WIDTH));

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.grid}>
      {rowIndexes.map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.header]}>
          <View style={[styles.cell, styles.header, { width: ROW_HEADER_WIDTH }]} />
          {columnIndexes.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {rowIndex > 0 && rowIndex <= FILLED_ROW_COUNT && (
                <View
                  style={[
                    styles.bar,
                    { width: BAR_WIDTHS[(rowIndex + columnIndex) % BAR_WIDTHS.length] },
                  ]}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  grid: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', height: sizes.touchTarget },
  header: { backgroundColor: colors.surfaceVariant },
  cell: {
    width: DEFAULT_COLUMN_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  bar: { height: 11, borderRadius: radii.round, backgroundColor: colors.outlineVariant },
}));
