import { z } from 'zod';

/** Content that Sheaf has no equivalent for. */
const OMISSION_KINDS = [
  'images',
  'attachments',
  'embeddedMedia',
  'encryptedSections',
  'charts',
  'shapes',
  'equations',
  'documentComments',
  'headersAndFooters',
  'links',
  'tags',
  'frontMatter',
  'textColors',
  'highlights',
  'strikethrough',
  'borders',
  'rowHeights',
  'conditionalFormats',
  'dataValidation',
] as const;

/** Content that arrived in another form. */
const ADAPTATION_KINDS = [
  'mergedCells',
  'uncalculatedFormulas',
  'ambiguousValues',
  'pivotTables',
  'hiddenSheets',
  'hiddenRows',
  'hiddenColumns',
] as const;

export const WARNING_KINDS = [...OMISSION_KINDS, ...ADAPTATION_KINDS] as const;
export type WarningKind = (typeof WARNING_KINDS)[number];

export const importWarningSchema = z.object({ kind: z.enum(WARNING_KINDS), count: z.int() });
export type ImportWarning = z.infer<typeof importWarningSchema>;

export type AdaptationKind = (typeof ADAPTATION_KINDS)[number];

export function isAdaptation(kind: WarningKind): kind is AdaptationKind {
  return ADAPTATION_KINDS.some((adaptationKind) => adaptationKind === kind);
}
