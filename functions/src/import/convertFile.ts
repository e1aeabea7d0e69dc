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
import { serializeRuns } from '../../../src/domain/inlineContent';
import { LIMITS } from '../../../src/domain/limits';
import { createExcerpt } from '../../../src/domain/text';
import {
  type BlockDraft,
  type Converter,
  createConversionContext,
  type ContentDraft,
} from './conversion';
import { ImportRefusal } from './refusal';

export type ConvertedThread = ImportedThread & ContentDraft;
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

/** Notes apps start a file with its own name as a heading, and a document shows its title anyway. */
function dropRepeatedTitle(blocks: BlockDraft[], title: string): BlockDraft[] {
  const [firstBlock] = blocks;
  const isTitle =
    firstBlock?.level === 1 && firstBlock.content === serializeRuns([{ text: title }]);
  return isTitle ? blocks.slice(1) : blocks;
}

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
  const threads = drafts.map((draft) => {
    const title = createExcerpt(draft.title?.trim() || fileTitle, LIMITS.titleLength);
    const blocks = dropRepeatedTitle(draft.blocks, title);
    return {
      id: createId(),
      type: getImportedThreadType(format),
      title,
      blocks,
      sheets: draft.sheets,
    };
  });
  return { threads, warnings: context.listWarnings() };
}
