import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarClearance } from '../../components/common';
import { CellToolbar } from '../../components/spreadsheet/CellToolbar';
import { createGridMarks } from '../../components/spreadsheet/grid/gridMarks';
import { SheetGrid } from '../../components/spreadsheet/grid/SheetGrid';
import { SheetTabs } from '../../components/spreadsheet/SheetTabs';
import { planColumnResize } from '../../domain/spreadsheet/editing/structure';
import { listToolbarActions, READ_ONLY_ACTIONS } from '../../domain/spreadsheet/editor/actions';
import { getVisibleSheet } from '../../domain/spreadsheet/editor/editorState';
import { getCellText } from '../../domain/spreadsheet/editor/editSession';
import { listHighlights } from '../../domain/spreadsheet/editor/formulaSyntax';
import type { FunctionInfo } from '../../formula';
import type { ColumnResize } from '../../hooks/spreadsheet/useGridViewport';
import { useRecentFunctions } from '../../hooks/spreadsheet/useRecentFunctions';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { useStableCallback } from '../../hooks/spreadsheet/useStableCallback';
import { useColumnCount } from '../../hooks/useColumnCount';
import { defineStyles, spacing, useAppTheme, useStyles } from '../../styles/theme';
import { FindBar } from './FindBar';
import { FormulaBar } from './FormulaBar';
import { InputPanelView } from './InputPanelView';
import { SelectionStatus } from './SelectionStatus';
import { SpreadsheetOverlays } from './SpreadsheetOverlays';

/** In a lower window, such as a phone on its side, the keys go beside the grid. */
const MIN_STACKED_HEIGHT = 480;

/** The grid with its formula bar, keyboards and tabs. The active sheet must exist. */
export function WorkbookView({ spreadsheet }: { spreadsheet: Spreadsheet }): ReactElement {
  const { workbook, editor, input, canEdit, embeddedSheetId, overlay, runCommand, setOverlay } =
    spreadsheet;
  const { model } = workbook;
  const { layout, sheetId, selection, session, navigationCount } = editor.state;
  const styles = useStyles(createStyles);
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const recent = useRecentFunctions();

  const sheet = getVisibleSheet(editor.state);
  const text = session?.edited.text ?? getCellText(model, sheetId, selection.anchor);
  const highlights = listHighlights(text, session?.sheet.id ?? sheetId, layout);
  const marks = createGridMarks(editor.state, highlights, spreadsheet.clipboard.markedRange, theme);
  const hasPanel = canEdit && input.panel !== 'toolbar';
  const isPanelBeside =
    useWindowDimensions().height < MIN_STACKED_HEIGHT && hasPanel && input.panel !== 'text';

  // A snackbar must not cover the keys or the formula bar.
  const [controlsHeight, setControlsHeight] = useState(0);
  useSnackbarClearance(isPanelBeside ? 0 : controlsHeight - insets.bottom + spacing.sm);

  // An empty sheet has nothing to read, so a phone opens it ready for typing.
  const isPhone = useColumnCount() === 1;
  const prepareEmptySheet = useStableCallback(() => {
    const hasTabs = embeddedSheetId === undefined && layout.sheets.length > 1;
    const isEmpty = model.getBounds(sheetId).rowCount === 0 && workbook.commentedCellIds.size === 0;
    if (isPhone && canEdit && isEmpty && !hasTabs) input.suggestKeyboard('');
  });
  useEffect(prepareEmptySheet, [prepareEmptySheet]);

  function insertFunction(functionInfo: FunctionInfo): void {
    runCommand({ type: 'insertFunction', functionInfo });
    recent.addFunction(functionInfo.name);
    if (input.panel === 'functions') input.showPanel('numeric');
  }

  function resizeColumn({ columnIndex, width }: ColumnResize): void {
    spreadsheet.operations.applyPlan(
      planColumnResize({ model, sheetId: sheet.id }, columnIndex, width),
    );
  }

  const canChangeTabs = canEdit && !session;
  const tabs = embeddedSheetId === undefined && (
    <SheetTabs
      sheets={layout.sheets}
      activeSheetId={sheet.id}
      onSelect={(id) => runCommand({ type: 'showSheet', sheetId: id })}
      onOpenMenu={
        canChangeTabs ? (id) => setOverlay({ type: 'sheetMenu', sheetId: id }) : undefined
      }
      onAdd={canChangeTabs ? spreadsheet.tabs.addSheet : undefined}
    />
  );
  const needsTabsForPicking =
    hasPanel && text.startsWith('=') && session !== null && layout.sheets.length > 1;

  return (
    <View style={[styles.fill, isPanelBeside && styles.sideBySide]}>
      <View style={styles.sheet}>
        {overlay?.type === 'find' && <FindBar spreadsheet={spreadsheet} />}
        <SheetGrid
          key={sheet.id}
          workbook={workbook}
          sheet={sheet}
          marks={marks}
          navigationCount={navigationCount}
          onSelect={(nextSelection) => runCommand({ type: 'select', selection: nextSelection })}
          onCellPress={spreadsheet.pressCell}
          onCellLongPress={spreadsheet.longPressCell}
          onColumnResize={canEdit ? resizeColumn : undefined}
        />
        {needsTabsForPicking && tabs}
        <SelectionStatus spreadsheet={spreadsheet} onFunctionSelect={insertFunction} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        style={[
          styles.controls,
          isPanelBeside && styles.sideControls,
          !hasPanel && { paddingBottom: insets.bottom },
        ]}
      >
        <FormulaBar spreadsheet={spreadsheet} text={text} highlights={highlights} />
        {hasPanel && (
          <InputPanelView
            spreadsheet={spreadsheet}
            recentFunctions={recent.functions}
            onFunctionSelect={insertFunction}
          />
        )}
        {!hasPanel && overlay?.type !== 'find' && (
          <CellToolbar
            actions={canEdit ? listToolbarActions(selection) : READ_ONLY_ACTIONS}
            onAction={spreadsheet.runAction}
            onMore={canEdit ? () => setOverlay({ type: 'actions' }) : undefined}
          />
        )}
        {!hasPanel && tabs}
      </View>
      <SpreadsheetOverlays spreadsheet={spreadsheet} onFunctionSelect={insertFunction} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  sheet: { flex: 1, minHeight: 112 },
  controls: { flexShrink: 1, borderTopWidth: 1, borderColor: colors.outlineVariant },
  sideBySide: { flexDirection: 'row' },
  sideControls: {
    width: '48%',
    justifyContent: 'flex-end',
    borderTopWidth: 0,
    borderLeftWidth: 1,
  },
}));
