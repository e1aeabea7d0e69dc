import * as z from 'zod';

/** Returns a uniformly distributed integer in [0, exclusiveMaximum). */
export type RandomSource = (exclusiveMaximum: number) => number;

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const ID_LENGTH = 20;

// An id has to be unique, not secret: access is checked by membership.
export const getRandomInteger: RandomSource = (exclusiveMaximum) =>
  Math.floor(Math.random() * exclusiveMaximum);

/** Ids contain no "_" or "-", so the composite ids below are unambiguous. */
export const idSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);
export const rowIdSchema = z.string().regex(/^[1-9][0-9]{0,11}$/);
export const columnIdSchema = z.string().regex(/^(?:[A-Z]{1,3}|[a-z]{8})$/);
export const cellIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9]{1,64}-(?:[A-Z]{1,3}|[a-z]{8})[1-9][0-9]{0,11}$/);

export function createRandomString(
  alphabet: string,
  length: number,
  random: RandomSource = getRandomInteger,
): string {
  let result = '';
  while (result.length < length) result += alphabet.charAt(random(alphabet.length));
  return result;
}

export function createId(random?: RandomSource): string {
  return createRandomString(ID_ALPHABET, ID_LENGTH, random);
}

/** The Firestore document id of a thread's entity. A membership's entity id is its user id. */
export function getDocumentId(threadId: string, entityId: string): string {
  return `${threadId}_${entityId}`;
}

export type CellAddress = { sheetId: string; rowId: string; columnId: string };

export function getCellId({ sheetId, rowId, columnId }: CellAddress): string {
  return `${sheetId}-${columnId}${rowId}`;
}

export function parseCellId(cellId: string): CellAddress {
  const [, sheetId, columnId, rowId] = /^(\w+)-([A-Za-z]+)(\d+)$/.exec(cellId) ?? [];
  if (!sheetId || !columnId || !rowId) throw new SyntaxError(`cellId "${cellId}" is malformed`);
  return { sheetId, rowId, columnId };
}
