import { z } from 'zod';

import { encodingOptionSchema } from './encodings';
import { getImportFormat } from './importFormat';
import { IMPORT_LIMITS } from './limits';

export const importFailureSchema = z.discriminatedUnion('cause', [
  z.object({
    cause: z.enum([
      'unsupportedFormat',
      'empty',
      'corrupt',
      'notText',
      'protectedOrLegacy',
      'tooComplex',
      'cancelled',
      'serverError',
    ]),
  }),
  z.object({
    cause: z.enum([
      'fileTooLarge',
      'archiveTooLarge',
      'nestingTooDeep',
      'tooManyRows',
      'tooManyColumns',
      'tooManyCells',
      'tooManySheets',
      'tooManyBlocks',
      'tooManyThreads',
      'tooManyEntities',
      'tooManyElements',
      'tooMuchText',
      'cellTooLong',
    ]),
    /** The limit that the file exceeds; a size is in bytes. */
    limit: z.number(),
  }),
  z.object({ cause: z.literal('unclosedQuote'), rowNumber: z.number() }),
  z.object({ cause: z.literal('unknownEncoding'), options: z.array(encodingOptionSchema) }),
]);

/** Why a file was not imported, as data, so that each device words it in its own language. */
export type ImportFailure = z.infer<typeof importFailureSchema>;

/** The checks that need no content. The device runs them before uploading, the server again. */
export function checkImportFile(fileName: string, byteCount: number): ImportFailure | null {
  if (getImportFormat(fileName) === null) return { cause: 'unsupportedFormat' };
  if (byteCount === 0) return { cause: 'empty' };
  const limit = IMPORT_LIMITS.fileByteCount;
  return byteCount > limit ? { cause: 'fileTooLarge', limit } : null;
}
