import { getPlainText } from '../inlineContent';
import type { Operation } from './operation';

/** Whether `operation` replaces or deletes text that another device may have changed. */
export function replacesText(operation: Operation): boolean {
  switch (operation.type) {
    case 'saveBlock':
      return operation.fields.content !== undefined;
    case 'saveTask':
      return operation.fields.text !== undefined;
    case 'saveCell':
      return operation.fields.raw !== undefined;
    default:
      return operation.type === 'deleteEntity';
  }
}

/** What the user typed in `operation`; empty if it carries no text. */
export function getOperationText(operation: Operation): string {
  switch (operation.type) {
    case 'createThread':
    case 'renameThread':
      return operation.title;
    case 'saveBlock':
      return operation.fields.content ? getPlainText(operation.fields.content) : '';
    case 'saveTask':
      return operation.fields.text ?? '';
    case 'saveCell':
      return [operation.fields.raw, operation.fields.note].filter(Boolean).join('\n');
    case 'sendMessage':
    case 'editMessage':
      return operation.text;
    case 'addComment':
    case 'editComment':
      return operation.body;
    default:
      return '';
  }
}
