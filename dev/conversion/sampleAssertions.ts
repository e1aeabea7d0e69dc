import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { format } from 'numfmt';

import type { TextRun } from '../../src/domain/inlineContent';
import { getDefaultLineIndex } from '../../src/domain/sheetAxis';
import type { AddressBookDescription } from './convertPath';
import type {
  BlockDescription,
  FileDescription,
  SheetDescription,
  ThreadDescription,
} from './describeFile';
import type { CellExpectation, DocumentExpectation, FileExpectation } from './sampleExpectations';

function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function assertIncludes(
  actualItems: readonly unknown[],
  expectedItems: readonly unknown[] = [],
): void {
  for (const expected of expectedItems) {
    const isFound = actualItems.some((actual) => isDeepStrictEqual(actual, expected));
    assert.ok(isFound, `${JSON.stringify(expected)} is not in ${JSON.stringify(actualItems)}`);
  }
}

function assertPhrases(text: string, phrases: readonly string[] = [], isExpected = true): void {
  for (const phrase of phrases) {
    const message = `"${phrase}" is ${isExpected ? 'missing from' : 'present in'} "${text}"`;
    assert.equal(normalizeText(text).includes(phrase), isExpected, message);
  }
}

function assertEqualIfExpected(actual: unknown, expected: unknown): void {
  if (expected !== undefined) assert.deepEqual(actual, expected);
}

function listRows({ cells }: SheetDescription): string[][] {
  const rows: string[][] = [];
  for (const [label, { displayText }] of Object.entries(cells)) {
    const columnIndex = getDefaultLineIndex('columns', label.replace(/\d/g, '')) ?? 0;
    (rows[Number(label.replace(/\D/g, '')) - 1] ??= [])[columnIndex] = displayText;
  }
  return Array.from(rows, (row = []) => Array.from(row, (text = '') => text));
}

function assertStructure(blocks: readonly BlockDescription[], expected: DocumentExpectation): void {
  const listBlocks = (expectedKind: BlockDescription['kind']): object[] =>
    blocks
      .filter(({ kind }) => kind === expectedKind)
      .map(({ kind, content, text, ...fields }) => ({ text: normalizeText(text), ...fields }));
  const checklist = blocks
    .filter(({ kind }) => kind === 'checklist')
    .map(({ text, checked }) => ({ text: normalizeText(text), checked }));

  assertIncludes(listBlocks('heading'), expected.headings);
  if (expected.headings?.length === 0) assert.deepEqual(listBlocks('heading'), []);
  assertIncludes(listBlocks('list'), expected.listItems);
  assertEqualIfExpected(checklist, expected.checklist);
  const tasks = expected.tasks?.map(({ text, checked, dueDate }) => ({
    text: dueDate ? `${text} (due ${dueDate})` : text,
    checked,
  }));
  assertIncludes(checklist, tasks);
  assertEqualIfExpected(checklist.length, tasks?.length);
}

function assertDocument(thread: ThreadDescription, expected: DocumentExpectation): void {
  const runs = thread.blocks.flatMap(({ content }) => content);
  const joinRuns = (isIncluded: (run: TextRun) => unknown): string =>
    runs.map((run) => (isIncluded(run) ? run.text : '|')).join('');
  const text = thread.blocks.map((block) => block.text).join('\n');
  const boldText = joinRuns((run) => run.bold);
  const italicText = joinRuns((run) => run.italic);
  const links = runs.map((run) => run.href);
  const tableRows = thread.sheets.flatMap(listRows).map((row) => row.map(normalizeText));

  assertEqualIfExpected(thread.title, expected.title);
  assertStructure(thread.blocks, expected);
  assertPhrases(text, expected.phrases);
  assertPhrases(text, expected.absentPhrases, false);
  assertPhrases(boldText, expected.bold);
  assertPhrases(boldText, expected.notBold, false);
  assertPhrases(italicText, expected.italic);
  assertIncludes(links, expected.links);
  assertIncludes(tableRows, expected.tableRows);
}

function assertCell(sheets: readonly SheetDescription[], expected: CellExpectation): void {
  const sheet = expected.sheet ? sheets.find(({ name }) => name === expected.sheet) : sheets[0];
  const cell = sheet?.cells[expected.ref];
  assert.ok(cell, `cell ${expected.ref} is missing`);
  assertEqualIfExpected(cell.displayText, expected.text ?? expected.displayText);
  assertEqualIfExpected(cell.value, expected.value);
  assertEqualIfExpected(cell.raw, expected.formula);
  if (expected.date) assert.equal(format('yyyy-mm-dd', cell.value), expected.date);
  if (expected.commentContains) assertPhrases(String(cell.comments), [expected.commentContains]);
}

function assertSheets({ sheets }: ThreadDescription, expected: FileExpectation): void {
  const rows = sheets[0] ? listRows(sheets[0]) : [];
  const sheetNames = sheets.map(({ name }) => name);
  assertEqualIfExpected(sheetNames, expected.sheetNames);
  assertEqualIfExpected(rows.length, expected.rowCount);
  assertEqualIfExpected(Math.max(...rows.map((row) => row.length)), expected.columnCount);
  for (const cell of expected.cells ?? []) assertCell(sheets, cell);
}

export function assertFile(
  { threads, warnings }: FileDescription,
  expected: FileExpectation,
): void {
  const documents = expected.notes ?? [expected];
  assert.equal(threads.length, documents.length);
  threads.forEach((thread, index) => {
    assertDocument(thread, documents[index] ?? {});
    assertSheets(thread, expected);
  });

  const imageCount = documents.reduce((total, document) => total + (document.imageCount ?? 0), 0);
  if (imageCount > 0) assertPhrases(warnings.join('\n'), [`${imageCount} image`]);
  if (expected.merges) assertPhrases(warnings.join('\n'), ['merged cell']);
}

export function assertAddressBook(actual: AddressBookDescription, expected: FileExpectation): void {
  const { addedCount, skippedCount, mergedCount, contacts } = actual;
  assert.deepEqual(
    [addedCount + skippedCount + mergedCount, addedCount, skippedCount, mergedCount],
    [expected.entryCount, expected.addedCount, expected.skippedCount, expected.mergedCount],
  );
  const comparedContacts = contacts.map(({ name, email }, index) =>
    expected.contacts?.[index]?.name === undefined ? { email } : { email, name },
  );
  assert.deepEqual(comparedContacts, expected.contacts);
}
