import * as z from 'zod';

import { blockFieldsSchema } from '../domain/fields';
import { idSchema } from '../domain/ids';
import { isAllowedLink } from '../domain/inlineContent';

// The messages between the app (the host) and the editor page, each sent as a JSON string.

const linkSchema = z.string().refine(isAllowedLink);
const versionSchema = z.int().min(0);

function defineMessage<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
): z.ZodObject<Shape & { type: z.ZodLiteral<Type> }> {
  return z.object({ ...shape, type: z.literal(type) });
}

// `content` is validated when it becomes an operation, so the bridge does not parse it again.
const fieldsSchema = blockFieldsSchema.extend({ content: z.string() });

const editorBlockSchema = fieldsSchema.extend({
  id: idSchema,
  contentVersion: versionSchema,
});
export type EditorBlock = z.infer<typeof editorBlockSchema>;

const blockPatchSchema = z.object({
  blocks: z.array(editorBlockSchema),
  deletedIds: z.array(idSchema),
  /** The `sequence` of the last edit that the host had applied when it read these blocks. */
  sequence: versionSchema,
});
export type BlockPatch = z.infer<typeof blockPatchSchema>;

const blockEditSchema = z.object({
  /** Counts from 1 each time the page loads. */
  sequence: versionSchema,
  saves: z.array(
    z.object({
      id: idSchema,
      fields: fieldsSchema.partial(),
      baseVersion: versionSchema.optional(),
    }),
  ),
  deletions: z.array(z.object({ id: idSchema, baseVersion: versionSchema.optional() })),
});
export type BlockEdit = z.infer<typeof blockEditSchema>;

export const MARK_NAMES = ['bold', 'italic', 'underline', 'strike', 'code'] as const;
export type MarkName = (typeof MARK_NAMES)[number];

const blockStyleSchema = z.enum([
  'paragraph',
  'heading1',
  'heading2',
  'heading3',
  'bulletList',
  'numberedList',
  'checklist',
]);
export type BlockStyle = z.infer<typeof blockStyleSchema>;

const commandSchema = z.union([
  z.object({ name: z.enum(['undo', 'redo', 'indent', 'outdent', 'focus', 'blur']) }),
  z.object({ name: z.literal('toggleMark'), mark: z.enum(MARK_NAMES) }),
  z.object({ name: z.literal('toggleStyle'), style: blockStyleSchema }),
  z.object({ name: z.literal('setLink'), href: linkSchema.nullable() }),
  z.object({ name: z.literal('insertSheet'), sheetId: idSchema }),
  z.object({ name: z.literal('deleteBlock'), blockId: idSchema }),
]);
export type EditorCommand = z.infer<typeof commandSchema>;

const selectionStateSchema = z.object({
  blockId: idSchema.nullable(),
  /** null when an embedded spreadsheet is selected. */
  style: blockStyleSchema.nullable(),
  marks: z.array(z.enum(MARK_NAMES)),
  href: linkSchema.nullable(),
  canIndent: z.boolean(),
  canOutdent: z.boolean(),
  canUndo: z.boolean(),
  canRedo: z.boolean(),
});
export type SelectionState = z.infer<typeof selectionStateSchema>;

const focusedFieldSchema = z.enum(['title', 'body']).nullable();
export type FocusedField = z.infer<typeof focusedFieldSchema>;

const settingsSchema = z.object({
  isEditable: z.boolean(),
  isDark: z.boolean(),
  fontScale: z.number().positive(),
  /** Each becomes the CSS custom property of the same name. */
  colors: z.record(z.string(), z.string()),
  labels: z.object({ title: z.string(), body: z.string(), placeholder: z.string() }),
});
export type PageSettings = z.infer<typeof settingsSchema>;

const previewCellSchema = z.object({
  text: z.string(),
  alignment: z.enum(['left', 'center', 'right']),
  isBold: z.boolean(),
  isItalic: z.boolean(),
  hasComment: z.boolean(),
  hasNote: z.boolean(),
  /** CSS colours; "" for the default. */
  color: z.string(),
  fill: z.string(),
});
export type PreviewCell = z.infer<typeof previewCellSchema>;

const embedPreviewSchema = z.object({
  sheetId: idSchema,
  name: z.string(),
  rows: z.array(z.array(previewCellSchema)),
  /** Relative to each other. */
  columnWidths: z.array(z.number().positive()),
  /** Says that the sheet is empty or has more cells than `rows`; otherwise "". */
  footer: z.string(),
  openLabel: z.string(),
  menuLabel: z.string(),
});
export type EmbedPreview = z.infer<typeof embedPreviewSchema>;

const commentMarkerSchema = z.object({ blockId: idSchema, count: z.int(), label: z.string() });
export type CommentMarker = z.infer<typeof commentMarkerSchema>;

const limitNameSchema = z.enum(['blockCount', 'blockByteCount', 'titleLength']);
export type LimitName = z.infer<typeof limitNameSchema>;

const hostMessageSchema = z.discriminatedUnion('type', [
  defineMessage('load', { blocks: z.array(editorBlockSchema), settings: settingsSchema }),
  defineMessage('patch', blockPatchSchema.shape),
  defineMessage('settings', { settings: settingsSchema }),
  defineMessage('title', { title: z.string() }),
  defineMessage('previews', { previews: z.array(embedPreviewSchema) }),
  defineMessage('markers', { markers: z.array(commentMarkerSchema) }),
  defineMessage('selectTitle', {}),
  defineMessage('reveal', { blockId: idSchema }),
  defineMessage('command', { command: commandSchema }),
]);
export type HostMessage = z.infer<typeof hostMessageSchema>;

const pageMessageSchema = z.discriminatedUnion('type', [
  /** The page has started, or restarted, and is empty. */
  defineMessage('ready', {}),
  defineMessage('edit', blockEditSchema.shape),
  defineMessage('rename', { title: z.string() }),
  defineMessage('focus', { field: focusedFieldSchema }),
  defineMessage('selection', { selection: selectionStateSchema }),
  defineMessage('limitExceeded', { limit: limitNameSchema }),
  defineMessage('openLink', { href: linkSchema }),
  defineMessage('openComments', { blockId: idSchema }),
  defineMessage('openSheet', { sheetId: idSchema }),
  defineMessage('openSheetMenu', { sheetId: idSchema, blockId: idSchema }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(schema: z.ZodType<Message>, data: string): Message | null {
  try {
    return schema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/** Returns null unless `data` is a valid message from the host. */
export function parseHostMessage(data: string): HostMessage | null {
  return parseMessage(hostMessageSchema, data);
}

/** Returns null unless `data` is a valid message from the page. */
export function parsePageMessage(data: string): PageMessage | null {
  return parseMessage(pageMessageSchema, data);
}
