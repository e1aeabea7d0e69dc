import { getByteCount } from '../text';
import type { ExportFormat } from './formats';

const FALLBACK_NAME = 'Untitled';
// File systems allow 255 bytes, and a download manager can append " (1)".
const MAX_NAME_BYTE_COUNT = 200;
const RESERVED_CHARACTERS = /[\s\u0000-\u001f\u007f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]+/g;
// java.net.URI, which expo-file-system uses on Android, rejects these in a path.
const URI_REPLACEMENTS: Record<string, string> = { '[': '(', ']': ')', '{': '(', '}': ')' };
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a file name for `title` that is valid on iOS, Android, macOS and Windows. */
export function createExportFileName(title: string, format: ExportFormat): string {
  const characters = [
    ...title
      .replace(/[[\]{}^`]/g, (character) => URI_REPLACEMENTS[character] ?? ' ')
      .replace(RESERVED_CHARACTERS, ' '),
  ];
  while (getByteCount(characters.join('')) > MAX_NAME_BYTE_COUNT) characters.pop();
  const name = characters.join('').replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_NAME;
  return `${WINDOWS_DEVICE_NAME.test(name) ? `${name}_` : name}.${format}`;
}
