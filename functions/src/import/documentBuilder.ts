import { IMPORT_LIMITS } from '../../../src/domain/import/limits';
import { serializeRuns, type TextRun } from '../../../src/domain/inlineContent';
import { LIMITS } from '../../../src/domain/limits';
import type { SheetDraft } from '../../../src/domain/spreadsheet';
import type { BlockDraft, ConversionContext, ContentDraft } from './conversion';
import { assertWithinLimit } from './refusal';
import { splitText } from './splitText';

/** JSON takes at most six bytes a character, so a run this long fits a block with its link. */
const MAX_RUN_LENGTH = 8_000;

export type BlockStyle = Omit<BlockDraft, 'content' | 'sheetId'>;

export type DocumentBuilder = {
  content: ContentDraft;
  /** Text past the size limit of a block continues in paragraphs. */
  addText(style: BlockStyle, runs: readonly TextRun[]): void;
  addSheet(sheet: SheetDraft): void;
};

function serializeWithinLimit(runs: readonly TextRun[]): string[] {
  const content = serializeRuns(runs);
  if (Buffer.byteLength(content) <= LIMITS.blockByteCount) return [content];

  const groups: TextRun[][] = [];
  let groupByteCount = Infinity;
  for (const run of runs) {
    for (const text of splitText(run.text, MAX_RUN_LENGTH)) {
      const part = { ...run, text };
      const byteCount = Buffer.byteLength(serializeRuns([part]));
      if (groupByteCount + byteCount > LIMITS.blockByteCount) {
        groups.push([]);
        groupByteCount = 0;
      }
      groups.at(-1)?.push(part);
      groupByteCount += byteCount;
    }
  }
  return groups.map(serializeRuns);
}

export function createDocumentBuilder(context: ConversionContext): DocumentBuilder {
  const content: ContentDraft = { blocks: [], sheets: [] };

  function addBlock(block: BlockDraft): void {
    content.blocks.push(block);
    assertWithinLimit('tooManyBlocks', content.blocks.length, LIMITS.blockCount);
    context.countEntities(1);
  }

  return {
    content,
    addText(style, runs) {
      for (const { text, href = '' } of runs) context.countCharacters(text.length + href.length);
      serializeWithinLimit(runs).forEach((blockContent, index) => {
        addBlock({ ...(index === 0 ? style : { kind: 'paragraph' }), content: blockContent });
      });
    },
    addSheet(sheet) {
      content.sheets.push(sheet);
      assertWithinLimit('tooManySheets', content.sheets.length, IMPORT_LIMITS.sheetCount);
      context.countEntities(1);
      addBlock({ kind: 'sheetEmbed', sheetId: sheet.id });
    },
  };
}
