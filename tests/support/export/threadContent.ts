import type { ThreadContent } from '../../../functions/src/export/threadContent';
import {
  createBlock,
  createContentMetadata,
  createMembership,
  createMetadata,
  createThread,
} from '../../../src/domain/createEntities';
import type { Task, ThreadType } from '../../../src/domain/entities';
import type { BlockFields } from '../../../src/domain/fields';
import { serializeRuns, type TextRun } from '../../../src/domain/inlineContent';
import { createSheetRecords, type SheetDraft } from '../../../src/domain/spreadsheet';

export type BlockDraft = Partial<BlockFields> & { text?: string; runs?: TextRun[] };

interface ContentDraft {
  title?: string;
  blocks?: BlockDraft[];
  tasks?: (Partial<Task> & { text: string })[];
  sheets?: SheetDraft[];
}

const CONTEXT = { threadId: 'thread', userId: 'maya', deviceId: 'phone', now: 1 };
const PROFILE = {
  userId: 'maya',
  displayName: 'Maya Chen',
  email: 'maya@example.com',
  avatarUrl: null,
};

export function toBlockFields(draft: BlockDraft, order: number): Partial<BlockFields> {
  const { text = '', runs = [{ text }], ...fields } = draft;
  return { kind: 'paragraph', order, content: serializeRuns(runs), ...fields };
}

/** A thread of one member, whose user id is `maya`. */
export function createThreadContent(type: ThreadType, draft: ContentDraft): ThreadContent {
  const { title = 'Spring launch plan', blocks = [], tasks = [], sheets = [] } = draft;
  const records = createSheetRecords(sheets, CONTEXT);
  return {
    thread: createThread(type, title, CONTEXT),
    memberships: [createMembership(PROFILE, 'owner', CONTEXT)],
    blocks: blocks.map((block, index) =>
      createBlock(`block${index}`, toBlockFields(block, index), CONTEXT),
    ),
    tasks: tasks.map((task, index) => ({
      ...createMetadata(`task${index}`, CONTEXT),
      ...createContentMetadata(1, CONTEXT),
      order: index,
      done: false,
      doneBy: null,
      doneAt: null,
      assigneeId: null,
      dueDate: null,
      ...task,
    })),
    sheets: records.flatMap((record) => (record.collection === 'sheets' ? record.entity : [])),
    cells: [],
    cellChunks: records.flatMap((record) =>
      record.collection === 'cellChunks' ? record.entity : [],
    ),
    cellComments: records.flatMap((record) =>
      record.collection === 'cellComments' ? record.entity : [],
    ),
  };
}
