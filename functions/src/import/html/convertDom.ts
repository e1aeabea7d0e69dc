import type { Document, Element } from 'domhandler';

import { sheetNameSchema } from '../../../../src/domain/fields';
import { createId } from '../../../../src/domain/ids';
import type { ConversionContext, ContentDraft } from '../conversion';
import { createDocumentBuilder } from '../documentBuilder';
import { readBlocks } from './readBlocks';
import { joinBlockTexts, readTable } from './readTable';
import { createStyleResolver } from './styles';
import { extractChecklistItems, type TextBlock } from './textBlocks';

/** Converts HTML to blocks and embedded sheets. Word, Markdown and Evernote all end here. */
export function convertDom(
  document: Document,
  context: ConversionContext,
  { isWhitespaceSignificant = false } = {},
): ContentDraft {
  const options = { resolveStyle: createStyleResolver(document), isWhitespaceSignificant, context };
  const builder = createDocumentBuilder(context);

  function addText(block: TextBlock): void {
    for (const { style, runs } of extractChecklistItems(block)) builder.addText(style, runs);
  }

  function addTable(table: Element): void {
    const { caption, ...content } = readTable(table, options);
    const captionName = sheetNameSchema.safeParse(joinBlockTexts(caption).replace(/\s+/g, ' '));
    if (!captionName.success) caption.forEach(addText);
    const name = captionName.data ?? `Table ${builder.content.sheets.length + 1}`;
    builder.addSheet({ id: createId(), name, ...content });
  }

  for (const block of readBlocks(document.children, options)) {
    if ('table' in block) addTable(block.table);
    else addText(block);
  }
  return builder.content;
}
