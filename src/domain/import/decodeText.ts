import { Buffer } from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

// chardet reads about 1 MB a second, so it is given a window that starts shortly before the first
// byte at which encodings differ.
const SAMPLE_BYTE_COUNT = 16_384;
const SAMPLE_LEAD_BYTE_COUNT = 1_024;

function selectSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_LEAD_BYTE_COUNT);
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}

/** Returns the text of `bytes` with LF line ends, or null if they are not text. */
export function decodeText(
  bytes: Uint8Array,
  encoding: string | null = chardet.detect(selectSample(bytes)),
): string | null {
  if (encoding === null || !iconv.encodingExists(encoding)) return null;
  const text = iconv.decode(Buffer.from(bytes), encoding);
  // iOS ends the lines of a vCard with CR CR LF.
  return text.includes('\0') ? null : text.replace(/\r{1,2}\n|\r/g, '\n');
}
