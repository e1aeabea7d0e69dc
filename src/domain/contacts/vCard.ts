import { normalizeEncoding } from '@exodus/bytes/encoding.js';

import { decodeText } from '../import/decodeText';
import { type AddressBookEntry, createAddressBookEntry } from './addressBookEntry';

// Written here because ical.js, vcf and vcard4 each fail on version 2.1, quoted-printable values
// or grouped properties, which phones and Outlook export.

type Property = { name: string; parameters: string; value: string };

// [group.]NAME[;parameters]:, where a quoted parameter value may contain a colon.
const PROPERTY_PREFIX = /^(?:[\w-]{1,64}\.)?([\w-]{1,64})((?:;(?:"[^"]*"|[^":]){0,500})?):/;
const QUOTED_PRINTABLE = /quoted-printable/i;
const CARD_BOUNDARY = /^(?:BEGIN|END):VCARD/i;

export function isVCardText(text: string): boolean {
  return /^[ \t\uFEFF]{0,8}BEGIN:VCARD/im.test(text);
}

function parseProperty(line: string): Property | null {
  const trimmedLine = line.trimStart();
  const [prefix, name, parameters = ''] = PROPERTY_PREFIX.exec(trimmedLine) ?? [];
  if (!prefix || !name) return null;
  return { name: name.toUpperCase(), parameters, value: trimmedLine.slice(prefix.length) };
}

/** Joins folded lines, and the soft line breaks ("=" at the end) of quoted-printable values. */
function listProperties(text: string): Property[] {
  const lines = text.replace(/END:VCARD(?=\uFEFF?BEGIN:VCARD)/gi, '$&\n').split('\n');
  const properties: Property[] = [];
  let current: Property | null = null;
  let isAfterSoftBreak = false;

  for (const line of lines) {
    const isContinuation = isAfterSoftBreak || /^[ \t]/.test(line);
    if (current && isContinuation && !CARD_BOUNDARY.test(line.trimStart())) {
      current.value += isAfterSoftBreak ? `\n${line}` : line.slice(1);
    } else {
      current = parseProperty(line);
      if (current) properties.push(current);
    }
    isAfterSoftBreak = line.endsWith('=') && QUOTED_PRINTABLE.test(current?.parameters ?? '');
  }
  return properties;
}

function decodeValue({ parameters, value }: Property, fileEncoding?: string): string {
  if (!QUOTED_PRINTABLE.test(parameters)) return value;
  const charset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? '';
  const byteString = value
    .replace(/=(?:\n|$)/g, '')
    .replace(/=([0-9A-F]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const bytes = Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  return decodeText(bytes, normalizeEncoding(charset) ?? fileEncoding);
}

function unescapeText(text: string): string {
  return text.replace(/\\(.)/g, (_, escaped: string) => (/n/i.test(escaped) ? ' ' : escaped));
}

function splitComponents(value: string): string[] {
  return value.split(/(?<!\\);/).map(unescapeText);
}

function createEntry(card: readonly Property[], fileEncoding?: string): AddressBookEntry {
  const listValues = (name: string): string[] =>
    card
      .filter((property) => property.name === name)
      .map((property) => decodeValue(property, fileEncoding));
  const [family = '', given = '', additional = ''] = splitComponents(listValues('N')[0] ?? '');
  const [organization = ''] = splitComponents(listValues('ORG')[0] ?? '');
  return createAddressBookEntry(
    [...listValues('FN').map(unescapeText), `${given} ${additional} ${family}`, organization],
    listValues('EMAIL').map(unescapeText),
  );
}

/**
 * Reads vCard 2.1, 3.0 and 4.0. `text` has LF line ends, and a card needs no END line.
 * `fileEncoding` decodes a quoted-printable value that names no character set.
 */
export function parseVCards(text: string, fileEncoding?: string): AddressBookEntry[] {
  const cards: Property[][] = [];
  let openCard: Property[] | undefined;
  // Version 2.1 nests the card of an assistant after an empty AGENT property.
  let parentCard: Property[] | undefined;

  for (const property of listProperties(text)) {
    if (property.name === 'BEGIN') {
      const previous = openCard?.at(-1);
      parentCard = previous?.name === 'AGENT' && previous.value === '' ? openCard : undefined;
      openCard = [];
      if (!parentCard) cards.push(openCard);
    } else if (property.name === 'END') {
      openCard = parentCard;
      parentCard = undefined;
    } else {
      openCard?.push(property);
    }
  }
  return cards.map((card) => createEntry(card, fileEncoding));
}
