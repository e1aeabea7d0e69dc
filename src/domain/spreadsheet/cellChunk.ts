import type { CellValue } from '../../formula';
import type { CellFormat } from '../fields';
import { getOrCreate } from '../maps';
import { getByteCount } from '../text';

// A payload is two lines of JSON, a header and a body, so that the header can be read alone.
// Its indexes are those of the default row and column ids.

/** Small enough to decode between two frames, and far below the limit of a Firestore document. */
const TARGET_BYTE_COUNT = 200_000;
/** The body's row index, column index, brackets and separators, for one cell or one segment. */
const OVERHEAD_BYTE_COUNT = 8;
/** A typical number with its overhead. The longest is twice this, which a chunk has room for. */
const NUMBER_BYTE_COUNT = 16;

export type ImportedCell = {
  /** Raw input with stored formulas. A number is kept as a number, which decodes faster. */
  raw: string | number;
  format?: CellFormat;
  note?: string;
  /** The result that the file held for a formula that Sheaf cannot calculate. */
  importedValue?: CellValue;
};

type ChunkHeader = { firstRowIndex: number; lastRowIndex: number; columnCount: number };

type Annotation = Pick<ImportedCell, 'note' | 'importedValue'>;

/** Consecutive cells of one row. A row is split only where a chunk is full. */
export type RowSegment = {
  rowIndex: number;
  firstColumnIndex: number;
  inputs: (string | number)[];
  /** Indexes into the chunk's `formats`, without trailing zeros. */
  formatIndexes: number[];
  /** By column index. */
  annotations?: Record<number, Annotation>;
};

/** `formats[0]` is the empty format. */
type ChunkBody = { formats: CellFormat[]; segments: RowSegment[] };

type ChunkBuilder = {
  formatIndexes: Map<string, number>;
  /** Importers share format objects, so most cells need no serialized key. */
  formatIndexesByObject: Map<CellFormat, number>;
  segments: RowSegment[];
  byteCount: number;
};

const SEGMENT_BYTE_COUNT = JSON.stringify(createSegment(9999, 999)).length + OVERHEAD_BYTE_COUNT;

function createSegment(rowIndex: number, firstColumnIndex: number): RowSegment {
  return { rowIndex, firstColumnIndex, inputs: [], formatIndexes: [] };
}

function createBuilder(): ChunkBuilder {
  return {
    formatIndexes: new Map([['{}', 0]]),
    formatIndexesByObject: new Map(),
    segments: [],
    byteCount: 0,
  };
}

function measureJson(value: unknown): number {
  const json = JSON.stringify(value);
  return (/^[ -~]*$/.test(json) ? json.length : getByteCount(json)) + OVERHEAD_BYTE_COUNT;
}

function registerFormat(builder: ChunkBuilder, format: CellFormat): number {
  const key = JSON.stringify(format);
  const existingIndex = builder.formatIndexes.get(key);
  if (existingIndex !== undefined) return existingIndex;
  builder.byteCount += measureJson(format);
  builder.formatIndexes.set(key, builder.formatIndexes.size);
  return builder.formatIndexes.size - 1;
}

function getFormatIndex(builder: ChunkBuilder, format: CellFormat): number {
  return getOrCreate(builder.formatIndexesByObject, format, () => registerFormat(builder, format));
}

function appendCell(
  builder: ChunkBuilder,
  rowIndex: number,
  columnIndex: number,
  { raw, format, note, importedValue }: ImportedCell,
): void {
  let segment = builder.segments.at(-1);
  if (segment?.rowIndex !== rowIndex) {
    segment = createSegment(rowIndex, columnIndex);
    builder.segments.push(segment);
    builder.byteCount += SEGMENT_BYTE_COUNT;
  }
  const offset = columnIndex - segment.firstColumnIndex;
  const rawByteCount = typeof raw === 'number' ? NUMBER_BYTE_COUNT : measureJson(raw);
  builder.byteCount += (offset - segment.inputs.length) * OVERHEAD_BYTE_COUNT + rawByteCount;
  while (segment.inputs.length < offset) segment.inputs.push('');
  segment.inputs.push(raw);

  const formatIndex = format ? getFormatIndex(builder, format) : 0;
  if (formatIndex > 0) {
    while (segment.formatIndexes.length < offset) segment.formatIndexes.push(0);
    segment.formatIndexes.push(formatIndex);
  }
  if (note || importedValue !== undefined) {
    segment.annotations = { ...segment.annotations, [columnIndex]: { note, importedValue } };
    builder.byteCount += measureJson({ note, importedValue });
  }
}

function serializeChunk({ formatIndexes, segments }: ChunkBuilder): string {
  const header: ChunkHeader = {
    firstRowIndex: segments[0]?.rowIndex ?? 0,
    lastRowIndex: segments.at(-1)?.rowIndex ?? 0,
    columnCount: Math.max(...segments.map((row) => row.firstColumnIndex + row.inputs.length)),
  };
  const formats = [...formatIndexes.keys()].map((key) => JSON.parse(key) as CellFormat);
  const body: ChunkBody = { formats, segments };
  return `${JSON.stringify(header)}\n${JSON.stringify(body)}`;
}

/** Returns the payloads for a sheet of `rowCount` rows, which `readRow` supplies one at a time. */
export function encodeChunks(
  rowCount: number,
  readRow: (rowIndex: number) => readonly (ImportedCell | undefined)[],
): string[] {
  const payloads: string[] = [];
  let builder = createBuilder();
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    readRow(rowIndex).forEach((cell, columnIndex) => {
      if (!cell) return;
      appendCell(builder, rowIndex, columnIndex, cell);
      if (builder.byteCount < TARGET_BYTE_COUNT) return;
      payloads.push(serializeChunk(builder));
      builder = createBuilder();
    });
  }
  if (builder.segments.length > 0) payloads.push(serializeChunk(builder));
  return payloads;
}

// Only the server writes chunks, with `encodeChunks`, so a payload needs no validation.

export function decodeChunkHeader(payload: string): ChunkHeader {
  return JSON.parse(payload.slice(0, payload.indexOf('\n'))) as ChunkHeader;
}

export function decodeChunkBody(payload: string): ChunkBody {
  return JSON.parse(payload.slice(payload.indexOf('\n') + 1)) as ChunkBody;
}
