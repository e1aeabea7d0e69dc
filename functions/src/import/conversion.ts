import type { BlockFields } from '../../../src/domain/fields';
import type { TextEncoding } from '../../../src/domain/import/encodings';
import {
  type ImportWarning,
  WARNING_KINDS,
  type WarningKind,
} from '../../../src/domain/import/importWarning';
import { IMPORT_LIMITS } from '../../../src/domain/import/limits';
import type { SheetDraft } from '../../../src/domain/spreadsheet';
import { assertWithinLimit } from './refusal';

export type BlockDraft = Pick<BlockFields, 'kind'> & Partial<Omit<BlockFields, 'order'>>;

export type ContentDraft = { blocks: BlockDraft[]; sheets: SheetDraft[] };

/** Without a `title`, the thread is named after the file. */
export type ThreadDraft = ContentDraft & { title?: string };

/** The encoding of one file, and its totals across all its threads. */
export type ConversionContext = {
  /** Undefined unless the user chose one. */
  encoding?: TextEncoding;
  addWarning(kind: WarningKind, count?: number): void;
  listWarnings(): ImportWarning[];
  /** Throws once the file has too many filled cells. */
  countFilledCells(count: number): void;
  /** Throws once the file has too many blocks, sheets and comments. */
  countEntities(count: number): void;
  /** Throws once the stored text is too long: a small file can repeat a link or a string. */
  countCharacters(count: number): void;
};

export type Converter = (bytes: Uint8Array, context: ConversionContext) => Promise<ThreadDraft[]>;

export function createConversionContext(encoding?: TextEncoding): ConversionContext {
  const warningCounts = new Map<WarningKind, number>();
  let filledCellCount = 0;
  let entityCount = 0;
  let characterCount = 0;
  return {
    encoding,
    addWarning(kind, count = 1) {
      warningCounts.set(kind, (warningCounts.get(kind) ?? 0) + count);
    },
    listWarnings: () =>
      WARNING_KINDS.map((kind) => ({ kind, count: warningCounts.get(kind) ?? 0 })).filter(
        ({ count }) => count > 0,
      ),
    countFilledCells(count) {
      filledCellCount += count;
      assertWithinLimit('tooManyCells', filledCellCount, IMPORT_LIMITS.filledCellCount);
    },
    countEntities(count) {
      entityCount += count;
      assertWithinLimit('tooManyEntities', entityCount, IMPORT_LIMITS.entityCount);
    },
    countCharacters(count) {
      characterCount += count;
      assertWithinLimit('tooMuchText', characterCount, IMPORT_LIMITS.characterCount);
    },
  };
}
