import { DEFAULT_BLOCK_FIELDS } from '../../../src/domain/createEntities';
import type { BlockFields } from '../../../src/domain/fields';
import { serializeRuns } from '../../../src/domain/inlineContent';
import type { Operation } from '../../../src/domain/operations/operation';
import { getInitialOrder } from '../../../src/domain/order';
import type { EditorBlock, PageSettings } from '../../../src/editor/protocol';

export const PAGE_SETTINGS: PageSettings = {
  isEditable: true,
  isDark: false,
  fontScale: 1,
  colors: {},
  labels: { title: 'Title', body: 'Document text', placeholder: '' },
};

/** A paragraph's text, or the fields of any block with `text` for its content. */
export type BlockDraft = string | (Partial<BlockFields> & { text?: string });

export function toContent(text: string) {
  return serializeRuns([{ text }]);
}

function createFields(draft: BlockDraft, index: number): BlockFields {
  const { text = '', ...fields } = typeof draft === 'string' ? { text: draft } : draft;
  return {
    ...DEFAULT_BLOCK_FIELDS,
    order: getInitialOrder(index),
    content: toContent(text),
    ...fields,
  };
}

/** Blocks with the ids b0, b1, … */
export function createEditorBlocks(drafts: BlockDraft[]): EditorBlock[] {
  return drafts.map((draft, index) => ({
    ...createFields(draft, index),
    id: `b${index}`,
    contentVersion: 1,
  }));
}

/** Creates blocks with the ids b0, b1, … */
export function listBlockOperations(drafts: BlockDraft[]): Operation[] {
  return drafts.map((draft, index) => ({
    type: 'saveBlock',
    id: `b${index}`,
    fields: createFields(draft, index),
  }));
}

export function createTextOperation(id: string, text: string, baseVersion = 1): Operation {
  return { type: 'saveBlock', id, fields: { content: toContent(text) }, baseVersion };
}
