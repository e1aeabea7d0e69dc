import { isLive } from '../domain/entities';
import { getPlainText } from '../domain/inlineContent';
import { createExcerpt } from '../domain/text';
import { i18n } from '../locales';
import type { ThreadView } from '../sync/types';

const EXCERPT_LENGTH = 200;

/** The start of a block's text, or the name of its spreadsheet. */
export function getBlockExcerpt(view: ThreadView, blockId: string): string {
  const block = view.getEntity('blocks', blockId);
  if (block?.sheetId) return view.getEntity('sheets', block.sheetId)?.name ?? '';
  return block ? createExcerpt(getPlainText(block.content), EXCERPT_LENGTH) : '';
}

/** The excerpt, or what to say of a block that is empty or deleted. */
export function describeBlock(view: ThreadView, blockId: string): string {
  const block = view.getEntity('blocks', blockId);
  const text = getBlockExcerpt(view, blockId);
  if (block && isLive(block)) return text || i18n.t('history:emptyLine');
  return text ? i18n.t('history:deletedQuote', { text }) : i18n.t('history:deletedText');
}
