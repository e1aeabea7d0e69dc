import type { Element } from 'domhandler';
import { getElementsByTagName } from 'domutils';

import { parseMarkup } from '../html/parseMarkup';
import type { OfficeParts } from '../officeArchive';
import { BODY_PATH } from './partPaths';

// Word keeps the state of a checklist item as the bullet of its numbering level, which mammoth
// does not report.

const CHECKBOX_BULLET = /^[☐☑☒]$/;
const NUMBERING_PROPERTIES =
  /<w:numPr>([^]{0,500}?)<\/w:numPr>((?:(?!<w:numPr>)[^]){0,2000}?<\/w:pPr>)/g;

type BulletLookup = (numberingId?: string, level?: string) => string | undefined;

function getChildValue(parent: Element, tagName: string): string | undefined {
  return getElementsByTagName(tagName, parent, true, 1)[0]?.attribs['w:val'];
}

function listLevelBullets(definition: Element): [string | undefined, string | undefined][] {
  return getElementsByTagName('w:lvl', definition).map((level) => [
    level.attribs['w:ilvl'],
    getChildValue(level, 'w:lvlText'),
  ]);
}

function readBullets(numberingXml: string): BulletLookup {
  const numbering = parseMarkup(numberingXml, { xmlMode: true });
  const bulletsByDefinitionId = new Map(
    getElementsByTagName('w:abstractNum', numbering).map((definition) => [
      definition.attribs['w:abstractNumId'],
      new Map(listLevelBullets(definition)),
    ]),
  );
  const bulletsById = new Map(
    getElementsByTagName('w:num', numbering).map((instance) => [
      instance.attribs['w:numId'],
      bulletsByDefinitionId.get(getChildValue(instance, 'w:abstractNumId')),
    ]),
  );
  return (id, level = '0') => bulletsById.get(id)?.get(level);
}

function inlineBodyBullets(documentXml: string, getBullet: BulletLookup): string {
  return documentXml.replace(NUMBERING_PROPERTIES, (match, numbering: string, rest: string) => {
    const id = /<w:numId w:val="(\d+)"/.exec(numbering)?.[1];
    const level = /<w:ilvl w:val="(\d+)"/.exec(numbering)?.[1];
    const bullet = getBullet(id, level);
    if (bullet === ' ') return rest;
    return bullet && CHECKBOX_BULLET.test(bullet)
      ? `${match}<w:r><w:t>${bullet}</w:t></w:r>`
      : match;
  });
}

/** Copies each checkbox bullet to the start of its paragraph, and unlists those with no bullet. */
export function inlineChecklistBullets(parts: OfficeParts): void {
  const numberingXml = parts.get('word/numbering.xml')?.toString();
  if (numberingXml === undefined) return;
  const getBullet = readBullets(numberingXml);
  for (const [path, part] of parts) {
    if (!BODY_PATH.test(path)) continue;
    parts.set(path, Buffer.from(inlineBodyBullets(part.toString(), getBullet)));
  }
}
