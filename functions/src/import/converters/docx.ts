import { getElementsByTagName, textContent } from 'domutils';
import mammoth from 'mammoth';

import type { Converter } from '../conversion';
import { adjustDom } from '../docx/adjustDom';
import { checkParagraphCount } from '../docx/checkParagraphCount';
import { inlineChecklistBullets } from '../docx/checklistBullets';
import { DOCUMENT_PATH } from '../docx/partPaths';
import { reportOmissions } from '../docx/reportOmissions';
import { STYLE_MAP } from '../docx/styleMap';
import { convertDom } from '../html/convertDom';
import { parseMarkup } from '../html/parseMarkup';
import { listPartTexts, packOfficeParts, readOfficeParts } from '../officeArchive';
import { runParser } from '../refusal';

const ARCHIVE_LIMITS = { xmlByteCount: 50 * 1024 * 1024, elementCount: 1_000_000 };

export const convertDocx: Converter = async (bytes, context) => {
  const parts = await readOfficeParts(bytes, ARCHIVE_LIMITS);
  listPartTexts(parts, DOCUMENT_PATH).forEach(checkParagraphCount);
  reportOmissions(parts, context);
  inlineChecklistBullets(parts);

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
