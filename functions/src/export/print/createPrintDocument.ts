import type { ThreadContent } from '../threadContent';
import { listDocumentBlocks } from './listDocumentBlocks';
import { listTaskBlocks } from './listTaskBlocks';
import { getContentWidth, getPageSize } from './pageStyle';
import type { PrintDocument } from './printDocument';

export function createPrintDocument(content: ThreadContent, locale: string): PrintDocument {
  const pageSize = getPageSize(locale);
  const blocks =
    content.thread.type === 'tasklist'
      ? listTaskBlocks(content, locale)
      : listDocumentBlocks(content, locale, getContentWidth(pageSize));
  return { title: content.thread.title, pageSize, blocks };
}
