/** Limits that the device and the server both enforce. Lengths count UTF-16 code units. */
export const LIMITS = {
  titleLength: 200,
  displayNameLength: 80,
  messageLength: 4_000,
  commentLength: 2_000,
  taskLength: 500,
  memberCount: 200,
  blockCount: 10_000,
  blockByteCount: 100_000,
  listDepth: 8,
  rowCount: 5_000,
  columnCount: 200,
  sheetNameLength: 100,
  formulaLength: 8_000,
  /** Excel's limit for the text of a cell. A stored formula is longer than the one typed. */
  cellTextLength: 32_767,
  cellNoteLength: 500,
  /** Ids that one axis of a sheet can list, deleted ones included. */
  axisIdCount: 20_000,
  batchOperationCount: 100,
  batchByteCount: 500_000,
} as const;
