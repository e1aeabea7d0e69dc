import { Parser } from 'htmlparser2';

import { LIMITS } from '../../../../src/domain/limits';
import { TITLE_STYLE } from '../../common/word';
import { assertWithinLimit } from '../refusal';

const PARAGRAPH_START_TAG = /<w:p[\s>]/g;
/** The elements whose text mammoth always keeps in the body. A table is not among them. */
const BODY_TEXT_TAG = /^w:(?:document|body|sdt|sdtContent|p|hyperlink|ins|smartTag|r|t)$/;
/** In the properties of a paragraph, these track the removal of its paragraph mark. */
const REMOVAL_TAG = /^w:(?:del|moveFrom)$/;

/**
 * Refuses an oversized document from its XML, before mammoth takes seconds to parse it. The count
 * is a lower bound of the blocks: it excludes the title, and paragraphs that are empty, in a table
 * or a text box, or joined to the next one by a tracked change.
 */
export function checkParagraphCount(documentXml: string): void {
  // Counting start tags is much faster than parsing, and suffices for nearly every document.
  if ((documentXml.match(PARAGRAPH_START_TAG)?.length ?? 0) <= LIMITS.blockCount) return;

  const openTags: string[] = [];
  let paragraphCount = 0;
  let hasText = false;
  let isExcluded = false;
  const isInBodyText = (): boolean => openTags.every((name) => BODY_TEXT_TAG.test(name));

  new Parser(
    {
      onopentag(name, attributes) {
        if (REMOVAL_TAG.test(name) && openTags.includes('w:pPr')) isExcluded = true;
        if (name === 'w:pStyle' && attributes['w:val'] === TITLE_STYLE.id) isExcluded = true;
        openTags.push(name);
      },
      ontext(text) {
        hasText ||= openTags.at(-1) === 'w:t' && text.trim() !== '' && isInBodyText();
      },
      onclosetag() {
        if (openTags.pop() !== 'w:p' || !isInBodyText()) return;
        if (hasText && !isExcluded) paragraphCount += 1;
        assertWithinLimit('tooManyBlocks', paragraphCount, LIMITS.blockCount);
        hasText = false;
        isExcluded = false;
      },
    },
    { xmlMode: true },
  ).end(documentXml);
}
