import { createRange, getSheetSize, countCells } from '../../../domain/spreadsheet';
import type { SheetRange } from '../../../domain/spreadsheet/editing/moving';
import { canPickReference } from '../../../domain/spreadsheet/editor/editedText';
import { getVisibleSheet, type EditorState } from '../../../domain/spreadsheet/editor/editorState';
import type { ReferenceHighlight } from '../../../domain/spreadsheet/editor/formulaSyntax';
import { getSelectedRange } from '../../../domain/spreadsheet/editor/selection';
import { getReferenceColors } from '../../../styles/cellColors';
import type { AppTheme } from '../../../styles/theme';
import type { GridMarks, RangeOutline } from './gridScene';

/** The outlines and handles that show `state` on its visible sheet. */
export function createGridMarks(
  state: EditorState,
  highlights: readonly ReferenceHighlight[],
  copiedRange: SheetRange | null,
  { colors, dark }: AppTheme,
): GridMarks {
  const { session, selection } = state;
  const sheet = getVisibleSheet(state);
  const isActiveSheet = sheet.id === state.sheetId;
  const selectedRange = getSelectedRange(selection, getSheetSize(sheet));
  const color = colors.primary;

  const outlines: RangeOutline[] = highlights
    .filter(({ sheetId }) => sheetId === sheet.id)
    .map(({ range, colorIndex }) => ({
      range,
      color: getReferenceColors(colorIndex, dark).text,
      fill: getReferenceColors(colorIndex, dark).fill,
      borderWidth: session ? 1.5 : 0,
    }));
  if (isActiveSheet && countCells(selectedRange) > 1) {
    outlines.push({ range: selectedRange, color, borderWidth: 1.5, fill: colors.primaryContainer });
  }
  if (isActiveSheet) {
    const isChanged = session && session.edited.text !== session.initialText;
    const draftText = isChanged ? session.edited.text : undefined;
    outlines.push({ range: createRange(selection.anchor), color, borderWidth: 2, draftText });
  }
  if (copiedRange?.sheetId === sheet.id) {
    outlines.push({
      range: copiedRange.range,
      color: colors.onSurface,
      borderWidth: 1.5,
      isDashed: true,
    });
  }

  const activeCell = isActiveSheet ? selection.anchor : null;
  if (!session) {
    const handleColor = selection.kind === 'sheet' ? null : color;
    return { activeCell, selection, handleColor, outlines, isPicking: false };
  }
  const picked = highlights.find(({ start }) => start === session.edited.pickedSpan?.start);
  return {
    activeCell,
    selection: session.pickedSelection ?? (isActiveSheet ? selection : null),
    handleColor:
      picked && session.pickedSelection ? getReferenceColors(picked.colorIndex, dark).text : null,
    outlines,
    isPicking: canPickReference(session.edited),
  };
}
