import type { CellChunk } from '../entities';
import type { CellFormat } from '../fields';
import {
  decodeChunkBody,
  decodeChunkHeader,
  type ImportedCell,
  type RowSegment,
} from './cellChunk';
import type { GridSize } from './range';

/** The imported cells of one sheet, by the indexes of their default row and column ids. */
export type ImportedCells = {
  size: GridSize;
  getCell(rowIndex: number, columnIndex: number): ImportedCell | undefined;
};

type DecodedSegment = { segment: RowSegment; formats: CellFormat[] };

/** Decodes a chunk when one of its rows is first read. */
export function createImportedCells(chunks: readonly CellChunk[]): ImportedCells {
  const encodedChunks = new Set(
    chunks.map(({ payload }) => ({ payload, ...decodeChunkHeader(payload) })),
  );
  const size = {
    rowCount: Math.max(0, ...[...encodedChunks].map((chunk) => chunk.lastRowIndex + 1)),
    columnCount: Math.max(0, ...[...encodedChunks].map((chunk) => chunk.columnCount)),
  };
  const segmentsByRow = new Array<DecodedSegment[] | undefined>(size.rowCount);
  const isRowDecoded = new Uint8Array(size.rowCount);

  function decodeRow(rowIndex: number): void {
    for (const chunk of encodedChunks) {
      if (rowIndex < chunk.firstRowIndex || rowIndex > chunk.lastRowIndex) continue;
      const { formats, segments } = decodeChunkBody(chunk.payload);
      for (const segment of segments) {
        (segmentsByRow[segment.rowIndex] ??= []).push({ segment, formats });
      }
      encodedChunks.delete(chunk);
      // The first and the last row can continue in another chunk.
      isRowDecoded.fill(1, chunk.firstRowIndex + 1, chunk.lastRowIndex);
    }
    isRowDecoded[rowIndex] = 1;
  }

  function getCell(rowIndex: number, columnIndex: number): ImportedCell | undefined {
    if (rowIndex >= size.rowCount || columnIndex >= size.columnCount) return undefined;
    if (!isRowDecoded[rowIndex]) decodeRow(rowIndex);
    for (const { segment, formats } of segmentsByRow[rowIndex] ?? []) {
      const offset = columnIndex - segment.firstColumnIndex;
      const raw = segment.inputs[offset];
      if (raw === undefined) continue;
      const format = formats[segment.formatIndexes[offset] ?? 0];
      const annotation = segment.annotations?.[columnIndex];
      return annotation ? { raw, format, ...annotation } : { raw, format };
    }
    return undefined;
  }

  return { size, getCell };
}
