import { LIMITS } from '../../../../src/domain/limits';
import type { Converter } from '../conversion';
import { createDocumentBuilder } from '../documentBuilder';
import { readText } from '../readText';

function splitParagraphs(text: string, separator: string | RegExp): string[] {
  return text.split(separator).filter((paragraph) => paragraph.trim() !== '');
}

/** Each line is a paragraph. In a text with too many lines, empty lines separate paragraphs. */
export const convertPlainText: Converter = async (bytes, context) => {
  const text = readText(bytes, context);
  const lines = splitParagraphs(text, '\n');
  const paragraphs = lines.length <= LIMITS.blockCount ? lines : splitParagraphs(text, /\n{2,}/);
  const builder = createDocumentBuilder(context);
  for (const paragraph of paragraphs) {
    builder.addText({ kind: 'paragraph' }, [{ text: paragraph.trimEnd() }]);
  }
  return [builder.content];
};
