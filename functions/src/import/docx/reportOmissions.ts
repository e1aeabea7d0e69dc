import type { ConversionContext } from '../conversion';
import { listPartTexts, type OfficeParts } from '../officeArchive';
import { BODY_PATH, HEADER_OR_FOOTER_PATH } from './partPaths';
import { reportColors } from './reportColors';

/** A header or footer with only a page number is not worth a warning. */
const WORD_OR_IMAGE = /<w:drawing[\s>]|<w:t(?: xml:space="preserve")?>[^<\p{L}]*\p{L}/u;

function countMatches(texts: readonly string[], pattern: RegExp): number {
  return texts.reduce((total, text) => total + (text.match(pattern)?.length ?? 0), 0);
}

/** Reports what mammoth skips. */
export function reportOmissions(parts: OfficeParts, context: ConversionContext): void {
  const bodies = listPartTexts(parts, BODY_PATH);
  context.addWarning('charts', countMatches(bodies, /<cx?:chart\s/g));
  context.addWarning('equations', countMatches(bodies, /<m:oMath[\s>]/g));
  context.addWarning('attachments', countMatches(bodies, /<(?:o:OLEObject|w:altChunk)\s/g));
  context.addWarning('documentComments', countMatches(bodies, /<w:commentReference\s/g));
  for (const body of bodies) reportColors(body, context);
  // The text of a text box is kept.
  const shapeCount = countMatches(bodies, /<(?:wps:wsp[\s>]|dgm:relIds\s)/g);
  context.addWarning('shapes', shapeCount - countMatches(bodies, /<wps:txbx[\s>]/g));

  const headersAndFooters = listPartTexts(parts, HEADER_OR_FOOTER_PATH);
  context.addWarning(
    'headersAndFooters',
    headersAndFooters.filter((xml) => WORD_OR_IMAGE.test(xml)).length,
  );
}
