import type { Element } from 'domhandler';

import type { WarningKind } from '../../../../src/domain/import/importWarning';
import type { BlockStyle } from '../documentBuilder';
import { listClassNames } from './styles';

function createTagSet(tagNames: string): ReadonlySet<string> {
  return new Set(tagNames.split(' '));
}

/** <head> is not among them: its end tag is optional, so it may hold the body. */
export const INVISIBLE_TAGS = createTagSet('script style title template noscript select xml');

export const BLOCK_TAGS = createTagSet(
  'address article aside blockquote body caption center dd details dialog div dl dt fieldset ' +
    'figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main menu nav ol p pre ' +
    'section summary table td th tr ul',
);

const OTHER_HTML_TAGS = createTagSet(
  'a abbr b bdi bdo big br button cite code col colgroup del dfn em font head html i input ins ' +
    'kbd label link mark meta picture q rp rt ruby s samp small source span strike strong sub sup ' +
    'tbody tfoot thead time track tt u var wbr',
);

const OMISSIONS_BY_TAG = new Map<string, WarningKind>([
  ['img', 'images'],
  ['svg', 'images'],
  ['canvas', 'images'],
  ['audio', 'embeddedMedia'],
  ['video', 'embeddedMedia'],
  ['iframe', 'embeddedMedia'],
  ['embed', 'embeddedMedia'],
  ['object', 'embeddedMedia'],
  ['math', 'equations'],
  ['en-crypt', 'encryptedSections'],
]);

export function isHtmlTagName(tagName: string): boolean {
  const name = tagName.toLowerCase();
  return [BLOCK_TAGS, INVISIBLE_TAGS, OTHER_HTML_TAGS, OMISSIONS_BY_TAG].some((tags) =>
    tags.has(name),
  );
}

/** Google Docs draws the box of a checklist item as an image. */
export function isCheckboxImage({ name, attribs }: Element): boolean {
  return name === 'img' && attribs['aria-roledescription'] === 'checkbox';
}

export function getOmissionKind({ name, attribs }: Element): WarningKind | undefined {
  if (name !== 'en-media') return OMISSIONS_BY_TAG.get(name);
  return attribs.type?.startsWith('image/') ? 'images' : 'attachments';
}

/** Sheaf has three heading levels; deeper ones join the third. */
export function getHeadingStyle(element: Element): BlockStyle | null {
  const { name } = element;
  const isGoogleDocsTitle = name === 'p' && listClassNames(element).includes('title');
  if (name === 'h1' || isGoogleDocsTitle) return { kind: 'heading', level: 1 };
  if (name === 'h2') return { kind: 'heading', level: 2 };
  return /^h[3-6]$/.test(name) ? { kind: 'heading', level: 3 } : null;
}
