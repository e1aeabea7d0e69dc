import { describeBytes } from '../../../dev/conversion/describeFile';
import { convertFile } from '../../../functions/src/import/convertFile';
import { ImportRefusal } from '../../../functions/src/import/refusal';
import type { TextEncoding } from '../../../src/domain/import/encodings';

type Content = string | Uint8Array;

/** The first thread of a file as a device would read it, with the file's warnings. */
export async function convertThread(fileName: string, content: Content, encoding?: TextEncoding) {
  const { threads, warnings } = await describeBytes(fileName, Buffer.from(content), encoding);
  return { ...threads[0]!, warnings };
}

/** The blocks of a document, without their inline formats. */
export async function convertOutline(fileName: string, content: Content) {
  const { blocks } = await convertThread(fileName, content);
  return blocks.map(({ content: _content, ...block }) => block);
}

export async function convertCells(fileName: string, content: Content) {
  return (await convertThread(fileName, content)).sheets[0]!.cells;
}

/** Null if the file converts. Rethrows any error that is not a refusal. */
export async function getFailure(fileName: string, content: Content) {
  try {
    await convertFile(fileName, Buffer.from(content));
    return null;
  } catch (error) {
    if (error instanceof ImportRefusal) return error.failure;
    throw error;
  }
}
