import { isLive } from '../domain/entities';
import { getPlainText } from '../domain/inlineContent';
import { createExcerpt } from '../domain/text';
import { i18n } from '../locales';
import type { ThreadView } from '../sync/types';

const EXCERPT_LENGTH = 200;

/** The start of a block's text, or the name of its spreadsheet. */
export function describeBlock(view: ThreadView, blockId: string): string {
  const block = view.getEntity('blocks', blockId);
  if (!block) return i18n.t('history:deletedText');
  const sheet = block.sheetId === null ? undefined : view.getEntity('sheets', block.sheetId);
  const text = sheet?.name ?? createExcerpt(getPlainText(block.content), EXCERPT_LENGTH);
  if (!isLive(block))
    return i18n.t(text ? 'history:deletedQuote' : 'history:deletedText', { text });
  return text || i18n.t('history:emptyLine');
}
