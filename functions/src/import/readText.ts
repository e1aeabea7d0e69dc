import {
  decodeText,
  hasDecodingError,
  isBinaryText,
  listEncodingOptions,
} from '../../../src/domain/import/decodeText';
import type { ConversionContext } from './conversion';
import { ImportRefusal } from './refusal';

/** Returns text with LF line ends. Refuses a file that is not Unicode until it has an encoding. */
export function readText(bytes: Uint8Array, context: ConversionContext): string {
  const text = decodeText(bytes, context.encoding);
  if (isBinaryText(text)) throw new ImportRefusal({ cause: 'notText' });
  if (text.trim() === '') throw new ImportRefusal({ cause: 'empty' });
  if (context.encoding || !hasDecodingError(text)) return text;

  const options = listEncodingOptions(bytes);
  if (options.length > 1) throw new ImportRefusal({ cause: 'unknownEncoding', options });
  return text;
}
