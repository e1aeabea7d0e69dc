import { createExcerpt } from '../domain/text';
import { i18n } from '../locales';
import type historyStrings from '../locales/en/history';
import type { ThreadEvent } from '../sync/types';
import { getFirstName } from '../domain/names';

export type ChangeEvent = Extract<ThreadEvent, { type: 'change' }>;

type ActionKey = keyof typeof historyStrings.action;

const QUOTE_LENGTH = 48;
const PARTIAL_LAST_WORD = /[,;:]? \S{0,20}…$/;

const t = i18n.getFixedT(null, 'history');

/** "You", or the actor's first name. */
export function describeActor(
  { actorId, actorName }: Pick<ThreadEvent, 'actorId' | 'actorName'>,
  userId: string,
): string {
  return actorId === userId ? t('you') : getFirstName(actorName) || t('formerMember');
}

function describeSubject({ change, actorId, subjectName }: ChangeEvent, userId: string): string {
  if (change.subjectId !== userId) return getFirstName(subjectName) || t('someone');
  return t(actorId === userId ? 'member.yourself' : 'member.you');
}

function describeCells({ count, cellLabel, change }: ChangeEvent, sheetName?: string): string {
  const cellCount = change.targetCollection === 'cells' ? count : 1;
  const target = cellCount === 1 && cellLabel ? cellLabel : t('target.cells', { count: cellCount });
  return sheetName ? t('target.inSheet', { target, sheet: sheetName }) : target;
}

/** A shortened `text` ends at a word boundary, unless that would drop more than a long word. */
function shortenQuote(text: string): string {
  const excerpt = createExcerpt(text, QUOTE_LENGTH);
  return text.length > QUOTE_LENGTH ? excerpt.replace(PARTIAL_LAST_WORD, '…') : excerpt;
}

function describeTarget(event: ChangeEvent, sheetName?: string): string {
  const { kind, targetCollection, excerpt, lineIds } = event.change;
  const { count } = event;
  if (targetCollection === 'cells' || targetCollection === 'cellComments') {
    return describeCells(event, sheetName);
  }
  if (kind.startsWith('rows') || kind.startsWith('columns')) {
    const axis = kind.startsWith('rows') ? 'rows' : 'columns';
    const target = t(`target.${axis}`, { count: Math.max(lineIds.length, 1) });
    return t('target.inSheet', { target, sheet: excerpt });
  }
  if (count === 1 && excerpt !== '') {
    return t('target.quoted', { excerpt: shortenQuote(excerpt) });
  }
  if (targetCollection === 'tasks' || targetCollection === 'sheets') {
    return t(`target.${targetCollection}`, { count });
  }
  if (kind === 'checked' || kind === 'unchecked') return t('target.items', { count });
  return kind === 'edited' && count === 1 ? t('target.document') : t('target.blocks', { count });
}

function getConflictKey({ change, actorId }: ChangeEvent, userId: string): ActionKey {
  if (change.subjectId === actorId) return 'conflictWithSelf';
  return change.subjectId === userId ? 'conflictWithYou' : 'conflict';
}

function describeMemberJoin(
  { change, actorId }: ChangeEvent,
  actor: string,
  subject: string,
): string {
  const role = t(`role.${change.role ?? 'editor'}`);
  const isAddedByOther = change.subjectId !== null && change.subjectId !== actorId;
  return isAddedByOther
    ? t('member.added', { actor, subject, role })
    : t('member.joined', { subject: actor, role });
}

/** A sentence such as "Tom finished “Oat milk”". `sheetName` says where a changed cell is. */
export function describeChange(event: ChangeEvent, userId: string, sheetName?: string): string {
  const { change } = event;
  const actor = describeActor(event, userId);
  const subject = describeSubject(event, userId);
  const describeAction = (key: ActionKey): string =>
    t(`action.${key}`, { actor, subject, target: describeTarget(event, sheetName) });

  switch (change.kind) {
    case 'threadCreated':
      return t('thread.created', { actor });
    case 'threadImported':
      return t('thread.imported', { actor });
    case 'threadRenamed':
      return t('thread.renamed', { actor, excerpt: change.excerpt });
    case 'threadRestored':
      return t('thread.restored', { actor });
    case 'memberJoined':
      return describeMemberJoin(event, actor, subject);
    case 'memberLeft':
      return t('member.left', { actor });
    case 'memberRemoved':
      return t('member.removed', { actor, subject });
    case 'roleChanged':
      return t('member.roleChanged', {
        actor,
        subject,
        role: t(`role.${change.role ?? 'editor'}`),
      });
    case 'checked':
      return describeAction(change.targetCollection === 'tasks' ? 'finished' : 'checked');
    case 'unchecked':
      return describeAction(change.targetCollection === 'tasks' ? 'reopened' : 'unchecked');
    case 'assigned':
      return describeAction(change.subjectId === null ? 'unassigned' : 'assigned');
    case 'deleted':
      return describeAction(change.targetCollection === 'cells' ? 'cleared' : 'deleted');
    case 'rowsInserted':
    case 'columnsInserted':
      return describeAction('inserted');
    case 'rowsDeleted':
    case 'columnsDeleted':
      return describeAction('deleted');
    case 'conflict':
      return describeAction(getConflictKey(event, userId));
    default:
      return describeAction(change.kind);
  }
}

/** The line under a thread's title in the Inbox. */
export function describeThreadEvent(event: ThreadEvent, userId: string): string {
  if (event.type === 'change') return describeChange(event, userId);
  return t('message', { actor: describeActor(event, userId), excerpt: event.excerpt });
}
