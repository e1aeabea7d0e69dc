import { decodeText } from '../../../src/domain/import/decodeText';
import { ImportRefusal } from './refusal';

/** Returns the file's text with LF line ends. */
export function readText(bytes: Uint8Array): string {
  const text = decodeText(bytes);
  if (text === null) throw new ImportRefusal({ cause: 'notText' });
  if (text.trim() === '') throw new ImportRefusal({ cause: 'empty' });
  return text;
}
