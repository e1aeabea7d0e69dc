import { getOrCreate } from '../../../../src/domain/maps';
import { getDefaultLineIndex } from '../../../../src/domain/sheetAxis';
import type { GridPosition } from '../../../../src/domain/spreadsheet';

/** A <c> element with a child: one that only has a style is not filled. */
export const FILLED_CELL =
  /<(?:\w{1,9}:)?c(?: [^<>/]{1,200}?)?? r="(\w{2,10})"[^<>/]{0,200}>\s{0,99}<[^/]/g;

const CELL_LABEL = /^([A-Z]{1,3})([1-9]\d{0,6})$/;
const ATTRIBUTE = /\s(\w+)\s*=\s*["']([^"']*)/g;

export type Attributes = ReadonlyMap<string, string>;

export function parseAttributes(tag: string): Attributes {
  return new Map(Array.from(tag.matchAll(ATTRIBUTE), ([, name = '', value = '']) => [name, value]));
}

const columnIndexesByLetters = new Map<string, number>();

export function parseColumnLetters(letters: string): number {
  return getOrCreate(
    columnIndexesByLetters,
    letters,
    () => getDefaultLineIndex('columns', letters) ?? 0,
  );
}

export function parseCellLabel(label: string): GridPosition | null {
  const [, letters, digits] = CELL_LABEL.exec(label) ?? [];
  if (!letters || !digits) return null;
  return { rowIndex: Number(digits) - 1, columnIndex: parseColumnLetters(letters) };
}

export function* listFilledPositions(sheetXml: string): Generator<GridPosition> {
  for (const [, label = ''] of sheetXml.matchAll(FILLED_CELL)) {
    const position = parseCellLabel(label);
    if (position) yield position;
  }
}
