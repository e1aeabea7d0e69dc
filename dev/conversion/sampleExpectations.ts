import { z } from 'zod';

// The format of expected.json. The schemas are strict, so that no expectation goes unchecked.

const textsSchema = z.array(z.string());
const checklistSchema = z.array(
  z.strictObject({ text: z.string(), checked: z.boolean(), dueDate: z.string().optional() }),
);

const documentSchema = z
  .strictObject({
    title: z.string(),
    headings: z.array(z.strictObject({ level: z.number(), text: z.string() })),
    listItems: z.array(
      z.strictObject({ text: z.string(), ordered: z.boolean(), depth: z.number() }),
    ),
    checklist: checklistSchema,
    tasks: checklistSchema,
    tableRows: z.array(textsSchema),
    phrases: textsSchema,
    absentPhrases: textsSchema,
    bold: textsSchema,
    notBold: textsSchema,
    italic: textsSchema,
    links: textsSchema,
    imageCount: z.number(),
  })
  .partial();
export type DocumentExpectation = z.infer<typeof documentSchema>;

const cellSchema = z
  .strictObject({
    sheet: z.string(),
    text: z.string(),
    value: z.union([z.string(), z.number(), z.boolean()]),
    date: z.string(),
    formula: z.string(),
    displayText: z.string(),
    commentContains: z.string(),
  })
  .partial()
  .extend({ ref: z.string() });
export type CellExpectation = z.infer<typeof cellSchema>;

const fileSchema = documentSchema
  .extend({
    notes: z.array(documentSchema),
    sheetNames: textsSchema,
    cells: z.array(cellSchema),
    merges: textsSchema,
    rowCount: z.number(),
    columnCount: z.number(),
    entryCount: z.number(),
    addedCount: z.number(),
    skippedCount: z.number(),
    mergedCount: z.number(),
    contacts: z.array(z.strictObject({ email: z.string(), name: z.string().optional() })),
    // These describe the file, and expect nothing.
    encoding: z.string(),
    delimiter: z.string(),
    note: z.string(),
    selfWritten: z.boolean(),
  })
  .partial();
export type FileExpectation = z.infer<typeof fileSchema>;

export const expectationsSchema = z.object({ files: z.record(z.string(), fileSchema) });
