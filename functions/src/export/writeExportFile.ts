import type { ExportRequest } from '../../../src/domain/export/formats';
import type { ThreadContent } from './threadContent';

/** Loads only the writer for `format`, so that no other function pays for it on a cold start. */
export async function writeExportFile(
  content: ThreadContent,
  { format, locale }: Pick<ExportRequest, 'format' | 'locale'>,
): Promise<Buffer> {
  if (format === 'xlsx') return (await import('./xlsx/writeXlsx')).writeXlsx(content);

  const { createPrintDocument } = await import('./print/createPrintDocument');
  const document = createPrintDocument(content, locale);
  return format === 'pdf'
    ? (await import('./pdf/writePdf')).writePdf(document)
    : (await import('./docx/writeDocx')).writeDocx(document);
}
