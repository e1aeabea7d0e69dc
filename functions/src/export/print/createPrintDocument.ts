import { joinRuns } from '../../../../src/domain/inlineContent';
import type { ThreadContent } from '../threadContent';
import { listDocumentBlocks } from './listDocumentBlocks';
import { listTaskBlocks } from './listTaskBlocks';
import { getContentWidth, getPageSize } from './pageStyle';
import type { PrintBlock, PrintDocument } from './printDocument';

function isHeadingWithText(block: PrintBlock | undefined, text: string): boolean {
  return block?.kind === 'heading' && joinRuns(block.runs) === text;
}

/** The title comes first, as on the screen, unless the first heading repeats it. */
export function createPrintDocument(content: ThreadContent, locale: string): PrintDocument {
  const pageSize = getPageSize(locale);
  const blocks =
    content.thread.type === 'tasklist'
      ? listTaskBlocks(content, locale)
      : listDocumentBlocks(content, locale, getContentWidth(pageSize));
  const { title } = content.thread;
  if (!isHeadingWithText(blocks[0], title))
    blocks.unshift({ kind: 'title', runs: [{ text: title }] });
  return { title, pageSize, blocks };
}
