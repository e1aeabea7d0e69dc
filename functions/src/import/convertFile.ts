import type { TextEncoding } from '../../../src/domain/import/encodings';
import { checkImportFile } from '../../../src/domain/import/importFailure';
import {
  getImportedThreadType,
  getImportFormat,
  type ImportFormat,
  splitFileName,
} from '../../../src/domain/import/importFormat';
import type { ImportedThread } from '../../../src/domain/import/importJob';
import type { ImportWarning } from '../../../src/domain/import/importWarning';
import { createId } from '../../../src/domain/ids';
import { LIMITS } from '../../../src/domain/limits';
import { createExcerpt } from '../../../src/domain/text';
import { type Converter, createConversionContext, type ThreadContent } from './conversion';
import { ImportRefusal } from './refusal';

export type ConvertedThread = ImportedThread & ThreadContent;
export type ConvertedFile = { threads: ConvertedThread[]; warnings: ImportWarning[] };

// Loaded on first use, since every function's cold start loads this bundle.
const CONVERTER_LOADERS: Record<ImportFormat, () => Promise<Converter>> = {
  csv: async () => (await import('./converters/csv')).convertCsv,
  docx: async () => (await import('./converters/docx')).convertDocx,
  enex: async () => (await import('./converters/enex')).convertEnex,
  html: async () => (await import('./converters/html')).convertHtml,
  md: async () => (await import('./converters/markdown')).convertMarkdown,
  txt: async () => (await import('./converters/plainText')).convertPlainText,
  xlsx: async () => (await import('./converters/xlsx')).convertXlsx,
};

/** Converts a file in memory, without any I/O. Throws `ImportRefusal` for a file that it cannot. */
export async function convertFile(
  fileName: string,
  bytes: Uint8Array,
  encoding?: TextEncoding,
): Promise<ConvertedFile> {
  const format = getImportFormat(fileName);
  const failure = checkImportFile(fileName, bytes.length);
  if (failure || !format) throw new ImportRefusal(failure ?? { cause: 'unsupportedFormat' });

  const convert = await CONVERTER_LOADERS[format]();
  const context = createConversionContext(encoding);
  const drafts = await convert(bytes, context);
  const fileTitle = splitFileName(fileName).baseName.trim() || fileName;
  const threads = drafts.map(({ title, blocks, sheets }) => ({
    id: createId(),
    type: getImportedThreadType(format),
    title: createExcerpt(title?.trim() || fileTitle, LIMITS.titleLength),
    blocks,
    sheets,
  }));
  return { threads, warnings: context.listWarnings() };
}
