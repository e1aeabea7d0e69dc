import { Mark } from '@tiptap/core';

export const BLOCK_GROUP = 'blockGroup';
export const GROUP_BLOCK_COUNT = 32;

/**
 * Wraps consecutive blocks in one element, whose layout and paint the browser skips while it is off
 * the screen. It is a mark on the blocks, so the document stays flat, and it is not stored.
 * groupLayoutPlugin.ts renders it.
 */
export const BlockGroup = Mark.create({
  name: BLOCK_GROUP,
  // Adjacent groups must differ to get an element each.
  addAttributes: () => ({ key: { default: null, rendered: false } }),
});
