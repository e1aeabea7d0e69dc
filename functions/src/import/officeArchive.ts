import { buffer } from 'node:stream/consumers';

import { inflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';

import { IMPORT_LIMITS } from '../../../src/domain/import/limits';
import { assertWithinLimit, ImportRefusal, runParser } from './refusal';

/** The entries of a .docx or .xlsx by path. Those that are not XML, such as images, are empty. */
export type OfficeParts = Map<string, Buffer>;

export type ArchiveLimits = { xmlByteCount: number; elementCount: number };

const MAX_ENTRY_COUNT = 20_000;
const STORED_METHOD = 0;
const XML_PART_PATH = /\.(?:xml|rels)$/i;
/** Office uses a compound file for its pre-2007 formats and for files with a password. */
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const [TAG_START, TAG_END, SLASH, QUESTION_MARK, EXCLAMATION_MARK] = Buffer.from('<>/?!');

/** Counts elements and checks their depth, much faster than a parser would. */
function measureElements(xml: Buffer): number {
  let elementCount = 0;
  let depth = 0;
  for (let index = 0; index < xml.length - 1; index += 1) {
    const byte = xml[index];
    if (byte !== TAG_START && byte !== SLASH) continue;
    const nextByte = xml[index + 1];
    if (byte === TAG_START ? nextByte === SLASH : nextByte === TAG_END) {
      depth = Math.max(0, depth - 1);
    } else if (byte === TAG_START && nextByte !== QUESTION_MARK && nextByte !== EXCLAMATION_MARK) {
      elementCount += 1;
      depth += 1;
      assertWithinLimit('nestingTooDeep', depth, IMPORT_LIMITS.nestingDepth);
    }
  }
  return elementCount;
}

/** Inflates in one call, which is faster than yauzl's stream. Throws past the declared size. */
async function readEntry(zipFile: ZipFile, entry: Entry): Promise<Buffer> {
  const data = await buffer(await zipFile.openReadStreamPromise(entry, { decodeFileData: false }));
  if (entry.compressionMethod === STORED_METHOD) return data;
  return inflateRawSync(data, { maxOutputLength: Math.max(1, entry.uncompressedSize) });
}

async function extractParts(archive: Buffer, limits: ArchiveLimits): Promise<OfficeParts> {
  const zipFile = await fromBufferPromise(archive, { validateEntrySizes: true });
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw new ImportRefusal({ cause: 'tooComplex' });

  const parts: OfficeParts = new Map();
  let xmlByteCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    parts.set(entry.fileName, Buffer.alloc(0));
    if (!XML_PART_PATH.test(entry.fileName)) continue;
    xmlByteCount += entry.uncompressedSize;
    assertWithinLimit('archiveTooLarge', xmlByteCount, limits.xmlByteCount);
    parts.set(entry.fileName, await readEntry(zipFile, entry));
  }
  return parts;
}

/** Expands the XML of an archive within `limits`, which the parser libraries would not keep. */
export async function readOfficeParts(
  bytes: Uint8Array,
  limits: ArchiveLimits,
): Promise<OfficeParts> {
  const archive = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (archive.subarray(0, COMPOUND_FILE_SIGNATURE.length).equals(COMPOUND_FILE_SIGNATURE)) {
    throw new ImportRefusal({ cause: 'protectedOrLegacy' });
  }

  const parts = await runParser(() => extractParts(archive, limits));
  let elementCount = 0;
  for (const part of parts.values()) {
    // Office Open XML forbids a DTD, whose entities could expand without bound.
    if (part.includes('<!ENTITY')) throw new ImportRefusal({ cause: 'corrupt' });
    elementCount += measureElements(part);
    assertWithinLimit('tooManyElements', elementCount, limits.elementCount);
  }
  return parts;
}

/** An uncompressed archive for a parser library, which then sees only what was checked. */
export function packOfficeParts(parts: OfficeParts): Buffer {
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
}

export function listPartTexts(parts: OfficeParts, pathPattern: RegExp): string[] {
  return [...parts].filter(([path]) => pathPattern.test(path)).map(([, part]) => part.toString());
}
