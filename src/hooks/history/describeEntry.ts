import { isLive, type ChangeLogEntry, type EntityKey } from '../../domain/entities';
import { parseCellId } from '../../domain/ids';
import { getPlainText } from '../../domain/inlineContent';
import type { WorkbookModel } from '../../domain/spreadsheet';
import { i18n } from '../../locales';
import type { ThreadView } from '../../sync/types';
import { getBlockExcerpt } from '../../utils/describeBlock';
import { describeActor, describeChange, type ChangeEvent } from '../../utils/describeChange';
import { findCellId } from '../../utils/findSheetTarget';

export type HistorySource = { view: ThreadView; workbook: WorkbookModel; userId: string };

type EntryDescription = {
  /** The part of `sentence` that names who made the change. */
  actor: string;
  sentence: string;
  /** The text that lost a conflict or was deleted; "" without any. */
  lostText: string;
};

/** undefined for the only sheet of a spreadsheet, which needs no name. */
function findSheetName({ view, workbook }: HistorySource, cellId: string): string | undefined {
  const isDocument = view.getEntity('threads', view.threadId)?.type === 'document';
  const sheet = view.getEntity('sheets', parseCellId(cellId).sheetId);
  const isOnlySheet = !isDocument && workbook.getLayout().sheets.length === 1;
  return sheet && isOnlySheet && isLive(sheet) ? undefined : sheet?.name;
}

/** "C2" or "Launch costs · C2". */
export function describeCell(source: HistorySource, cellId: string): string {
  const cell = source.workbook.getCellLabel(cellId) ?? i18n.t('history:deletedCell');
  const sheet = findSheetName(source, cellId);
  return sheet ? i18n.t('history:cellInSheet', { sheet, cell }) : cell;
}

export function getEntryKey({ targetCollection, targetId }: ChangeLogEntry): EntityKey {
  return { collection: targetCollection, id: targetId };
}

/** Names the text that a comment is on, and reads a change to an embed as one to its sheet. */
function resolveTarget(view: ThreadView, entry: ChangeLogEntry): ChangeLogEntry {
  const { kind, targetCollection, targetId, count, lostValues } = entry;
  // The deleted text is shown under the sentence.
  if (kind === 'deleted' && lostValues.length > 0) return { ...entry, excerpt: '' };
  if (targetCollection === 'blockComments') {
    const blockId = view.getEntity(targetCollection, targetId)?.targetId ?? '';
    return { ...entry, excerpt: getBlockExcerpt(view, blockId) };
  }
  const isEmbed = targetCollection === 'blocks' && view.getEntity('blocks', targetId)?.sheetId;
  if (!isEmbed || count > 1) return entry;
  return { ...entry, targetCollection: 'sheets', excerpt: getBlockExcerpt(view, targetId) };
}

function formatLostText(
  { workbook }: HistorySource,
  { kind, targetCollection, lostValues }: ChangeLogEntry,
): string {
  const lines = lostValues.map(({ targetId, value }) => {
    if (targetCollection === 'blocks') return getPlainText(value);
    const isCellInput = targetCollection === 'cells' && kind !== 'noteChanged';
    return isCellInput ? workbook.toA1Input(targetId, value) : value;
  });
  return lines.join('\n');
}

export function describeEntry(source: HistorySource, entry: ChangeLogEntry): EntryDescription {
  const { view, workbook, userId } = source;
  const getName = (id: string | null): string =>
    view.getEntity('memberships', id ?? '')?.displayName ?? '';
  const cellId = findCellId(view, getEntryKey(entry));
  const event: ChangeEvent = {
    type: 'change',
    change: resolveTarget(view, entry),
    actorId: entry.actorId,
    actorName: getName(entry.actorId),
    subjectName: getName(entry.subjectId),
    at: entry.at,
    count: entry.count,
    cellLabel: cellId ? workbook.getCellLabel(cellId) : null,
  };
  return {
    actor: describeActor(event, userId),
    sentence: describeChange(event, userId, cellId && findSheetName(source, cellId)),
    lostText: formatLostText(source, entry),
  };
}
