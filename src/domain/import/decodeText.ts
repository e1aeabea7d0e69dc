import { Buffer } from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const WINDOW_BYTE_COUNT = 4_096;
const WINDOW_LEAD_BYTE_COUNT = 1_024;
const MAXIMUM_UTF8_TRAIL_BYTE_COUNT = 3;

/**
 * chardet reads about 1 MB a second, so it gets a window around the first non-ASCII byte. It gets
 * four copies, since it ranks English with under four UTF-8 sequences as Latin-1 ("cafÃ©").
 */
function createSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - WINDOW_LEAD_BYTE_COUNT);
  let end = start + WINDOW_BYTE_COUNT;
  const maximumEnd = end + MAXIMUM_UTF8_TRAIL_BYTE_COUNT;
  while (end < maximumEnd && (bytes[end] ?? 0) >> 6 === 0b10) end += 1;
  const window = Buffer.from(bytes.subarray(start, end));
  return Buffer.concat([window, window, window, window]);
}

/** Returns the text of `bytes` with LF line ends, or null if they are not text. */
export function decodeText(
  bytes: Uint8Array,
  encoding: string | null = chardet.detect(createSample(bytes)),
): string | null {
  if (encoding === null || !iconv.encodingExists(encoding)) return null;
  const text = iconv.decode(Buffer.from(bytes), encoding);
  // iOS ends the lines of a vCard with CR CR LF.
  return text.includes('\0') ? null : text.replace(/\r{1,2}\n|\r/g, '\n');
}
