import * as z from 'zod';

import { LIMITS } from './limits';
import { getByteCount, replaceLoneSurrogates } from './text';

const ALLOWED_LINK = /^(?:https?:\/\/|mailto:|sheaf:\/\/)\S+$/i;

export function isAllowedLink(url: string): boolean {
  return ALLOWED_LINK.test(url);
}

const textRunSchema = z.strictObject({
  /** "\n" is a line break inside the block. */
  text: z.string().min(1),
  bold: z.literal(true).optional(),
  italic: z.literal(true).optional(),
  underline: z.literal(true).optional(),
  strike: z.literal(true).optional(),
  code: z.literal(true).optional(),
  href: z.string().regex(ALLOWED_LINK).optional(),
});
const textRunsSchema = z.array(textRunSchema);

/** A span of a block's text with one set of formats. */
export type TextRun = z.infer<typeof textRunSchema>;

const FORMAT_KEYS = ['bold', 'italic', 'underline', 'strike', 'code', 'href'] as const;
const SERIALIZED_KEYS = ['text', ...FORMAT_KEYS];

export const EMPTY_CONTENT = '[]';

/** Canonical form: equal text with equal formats always serializes to the same string. */
export function serializeRuns(runs: readonly TextRun[]): string {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const previous = mergedRuns.at(-1);
    if (previous && FORMAT_KEYS.every((key) => previous[key] === run[key])) {
      previous.text += run.text;
    } else if (run.text !== '') {
      mergedRuns.push({ ...run });
    }
  }
  return JSON.stringify(mergedRuns, SERIALIZED_KEYS);
}

/** `content` must have passed `contentSchema`, as every stored block's has. */
export function parseRuns(content: string): TextRun[] {
  return JSON.parse(content) as TextRun[];
}

export function joinRuns(runs: readonly TextRun[]): string {
  return runs.map((run) => run.text).join('');
}

export function getPlainText(content: string): string {
  return joinRuns(parseRuns(content));
}

function isValidContent(content: string): boolean {
  try {
    return textRunsSchema.safeParse(JSON.parse(content)).success;
  } catch {
    return false;
  }
}

export const contentSchema = z
  .string()
  .overwrite(replaceLoneSurrogates)
  .refine((content) => getByteCount(content) <= LIMITS.blockByteCount, {
    message: `content exceeds ${LIMITS.blockByteCount} bytes`,
    abort: true,
  })
  .refine(isValidContent, 'content is not a JSON array of text runs');
