import * as z from 'zod';

import { idSchema } from './ids';
import { contentSchema } from './inlineContent';
import { LIMITS } from './limits';
import { replaceLoneSurrogates } from './text';

// The fields that users edit. Forms, the device and the server all validate with these schemas.

const storableTextSchema = z.string().overwrite(replaceLoneSurrogates);

function createTextSchema(maximumLength: number): z.ZodString {
  return storableTextSchema.trim().min(1).max(maximumLength);
}

export const titleSchema = createTextSchema(LIMITS.titleLength);
export const messageTextSchema = createTextSchema(LIMITS.messageLength);
export const commentBodySchema = createTextSchema(LIMITS.commentLength);
const taskTextSchema = createTextSchema(LIMITS.taskLength);
export const sheetNameSchema = createTextSchema(LIMITS.sheetNameLength);
export const mentionIdsSchema = z.array(idSchema).max(LIMITS.memberCount);

export const blockFieldsSchema = z.strictObject({
  kind: z.enum(['paragraph', 'heading', 'list', 'checklist', 'sheetEmbed']),
  order: z.number(),
  /** Text runs from `serializeRuns`. */
  content: contentSchema,
  /** Of a heading. */
  level: z.literal([1, 2, 3]),
  /** Of a list or checklist item, from 0. */
  depth: z.int().min(0).max(LIMITS.listDepth),
  /** Of a list item. */
  ordered: z.boolean(),
  /** Of a checklist item. */
  checked: z.boolean(),
  /** Of an embedded spreadsheet. */
  sheetId: idSchema.nullable(),
});
export type BlockFields = z.infer<typeof blockFieldsSchema>;

export const taskFieldsSchema = z.strictObject({
  text: taskTextSchema,
  order: z.number(),
  done: z.boolean(),
  assigneeId: idSchema.nullable(),
  /** A calendar date, YYYY-MM-DD. */
  dueDate: z.iso.date().nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const sheetFieldsSchema = z.strictObject({
  name: sheetNameSchema,
  order: z.number(),
  isFirstRowFrozen: z.boolean(),
  isFirstColumnFrozen: z.boolean(),
});
export type SheetFields = z.infer<typeof sheetFieldsSchema>;

/** Named colours, so that each theme can draw them legibly. */
export const CELL_COLORS = ['gray', 'red', 'orange', 'yellow', 'green', 'blue', 'purple'] as const;
export type CellColor = (typeof CELL_COLORS)[number];

export const cellFormatSchema = z
  .strictObject({
    /** An Excel number format code; "@" is plain text. */
    numberFormat: storableTextSchema.min(1).max(255).nullable(),
    bold: z.boolean().nullable(),
    italic: z.boolean().nullable(),
    alignment: z.enum(['left', 'center', 'right']).nullable(),
    textColor: z.enum(CELL_COLORS).nullable(),
    fillColor: z.enum(CELL_COLORS).nullable(),
  })
  .partial();
export type CellFormat = z.infer<typeof cellFormatSchema>;

export const cellFieldsSchema = z.strictObject({
  /** Locale-independent input: "=" starts a formula on stable ids, and "'" forces text. */
  raw: storableTextSchema.max(LIMITS.cellTextLength),
  /** Merged into the cell's format key by key. */
  format: cellFormatSchema,
  note: storableTextSchema.max(LIMITS.cellNoteLength),
});
export type CellFields = z.infer<typeof cellFieldsSchema>;
