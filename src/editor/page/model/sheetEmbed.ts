import { Node } from '@tiptap/core';

export const SHEET_EMBED = 'sheetEmbed';

export const SheetEmbed = Node.create({
  name: SHEET_EMBED,
  group: 'block',
  atom: true,
  addAttributes: () => ({
    id: { default: null, rendered: false, parseHTML: () => null },
    sheetId: { default: null, rendered: false, parseHTML: ({ dataset }) => dataset.sheetId },
  }),
  parseHTML: () => [{ tag: 'div[data-sheet-id]' }],
  renderHTML: ({ node }) => ['div', { 'data-sheet-id': node.attrs.sheetId }],
});
