import { getElementsByTagName, textContent } from 'domutils';
import mammoth from 'mammoth';

import type { ConversionContext, Converter } from '../conversion';
import { adjustDom } from '../docx/adjustDom';
import { checkParagraphCount } from '../docx/checkParagraphCount';
import { inlineChecklistBullets, readBullets } from '../docx/checklistBullets';
import { reportColors } from '../docx/reportColors';
import { STYLE_MAP } from '../docx/styleMap';
import { convertDom } from '../html/convertDom';
import { parseMarkup } from '../html/parseMarkup';
import {
  listPartTexts,
  type OfficeParts,
  packOfficeParts,
  readOfficeParts,
} from '../officeArchive';
import { runParser } from '../refusal';

const ARCHIVE_LIMITS = { xmlByteCount: 50 * 1024 * 1024, elementCount: 1_000_000 };
const DOCUMENT_PATH = /^word\/document\d*\.xml$/;
const BODY_PATH = /^word\/(?:document\d*|footnotes|endnotes)\.xml$/;
/** A header or footer with only a page number is not worth a warning. */
const WORD_OR_IMAGE = /<w:drawing[\s>]|<w:t(?: xml:space="preserve")?>[^<\p{L}]*\p{L}/u;

function countMatches(texts: readonly string[], pattern: RegExp): number {
  return texts.reduce((total, text) => total + (text.match(pattern)?.length ?? 0), 0);
}

/** Reports what mammoth skips. */
function reportOmissions(parts: OfficeParts, context: ConversionContext): void {
  const bodies = listPartTexts(parts, BODY_PATH);
  context.addWarning('charts', countMatches(bodies, /<cx?:chart\s/g));
  context.addWarning('equations', countMatches(bodies, /<m:oMath[\s>]/g));
  context.addWarning('attachments', countMatches(bodies, /<(?:o:OLEObject|w:altChunk)\s/g));
  context.addWarning('documentComments', countMatches(bodies, /<w:commentReference\s/g));
  for (const body of bodies) reportColors(body, context);
  // The text of a text box is kept.
  const shapeCount = countMatches(bodies, /<(?:wps:wsp[\s>]|dgm:relIds\s)/g);
  context.addWarning('shapes', shapeCount - countMatches(bodies, /<wps:txbx[\s>]/g));

  const margins = listPartTexts(parts, /^word\/(?:header|footer)\d*\.xml$/);
  context.addWarning('headersAndFooters', margins.filter((xml) => WORD_OR_IMAGE.test(xml)).length);
}

function inlineBullets(parts: OfficeParts): void {
  const numberingXml = parts.get('word/numbering.xml')?.toString();
  if (numberingXml === undefined) return;
  const getBullet = readBullets(numberingXml);
  for (const [path, part] of parts) {
    if (!BODY_PATH.test(path)) continue;
    parts.set(path, Buffer.from(inlineChecklistBullets(part.toString(), getBullet)));
  }
}

export const convertDocx: Converter = async (bytes, context) => {
  const parts = await readOfficeParts(bytes, ARCHIVE_LIMITS);
  listPartTexts(parts, DOCUMENT_PATH).forEach(checkParagraphCount);
  reportOmissions(parts, context);
  inlineBullets(parts);

  const { value: html } = await runParser(() =>
    mammoth.convertToHtml(
      { buffer: packOfficeParts(parts) },
      {
        styleMap: STYLE_MAP,
        includeEmbeddedStyleMap: false,
        externalFileAccess: false,
        // An image is only counted, so its bytes are never read.
        convertImage: mammoth.images.imgElement(async () => ({ src: '' })),
      },
    ),
  );
  const document = parseMarkup(html);
  adjustDom(document);
  const title = textContent(getElementsByTagName('title', document));
  return [{ title, ...convertDom(document, context, { isWhitespaceSignificant: true }) }];
};
