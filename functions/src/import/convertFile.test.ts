import { IMPORT_LIMITS } from '../../../src/domain/import/limits';
import { convertThread, createXlsx, getFailure } from '../../../tests/support/import';

it('names a thread after the file, whatever the case of its extension', async () => {
  expect(await convertThread('Q1 v2.1.CSV', 'a,b')).toMatchObject({
    title: 'Q1 v2.1',
    type: 'spreadsheet',
  });
});

it.each([
  ['unsupportedFormat', 'scan.pdf', '%PDF'],
  ['unsupportedFormat', 'README', 'Text'],
  ['empty', 'a.docx', ''],
  ['empty', 'a.txt', ' \n'],
  ['notText', 'a.csv', createXlsx('')],
  ['fileTooLarge', 'a.txt', Buffer.alloc(IMPORT_LIMITS.fileByteCount + 1)],
])('gives the cause %s for %s', async (cause, fileName, content) => {
  expect(await getFailure(fileName, content)).toMatchObject({ cause });
});
