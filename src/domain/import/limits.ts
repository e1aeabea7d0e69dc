/** Limits of one imported file, beyond the `LIMITS` of each thread. */
export const IMPORT_LIMITS = {
  fileByteCount: 25 * 1024 * 1024,
  fileNameLength: 255,
  threadCount: 500,
  /** Sheets of one workbook, or tables of one document. */
  sheetCount: 500,
  filledCellCount: 1_000_000,
  /** Blocks, sheets and comments of all threads together: each is one database write. */
  entityCount: 50_000,
  characterCount: 50_000_000,
  nestingDepth: 500,
  /** The function's timeout, after which a device stops waiting for a pending job. */
  timeoutSeconds: 540,
} as const;
