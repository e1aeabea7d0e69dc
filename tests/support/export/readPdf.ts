import { execFileSync } from 'node:child_process';

// Poppler reads the exports, since it shares no code with their writer.

const MAX_OUTPUT_BYTE_COUNT = 50_000_000;
const DIRECTION_MARKS = /[\u202a-\u202e]/g;

export interface PdfWord {
  text: string;
  left: number;
  right: number;
}

function runPoppler(command: string, options: string[], bytes: Uint8Array): string {
  return execFileSync(command, options, {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
}

/** The text of each page, line by line, with runs of spaces reduced to one. */
export function readPdfPages(bytes: Uint8Array): string[] {
  return runPoppler('pdftotext', ['-layout', '-', '-'], bytes)
    .replace(DIRECTION_MARKS, '')
    .split('\f')
    .slice(0, -1)
    .map((page) =>
      page
        .replace(/ +/g, ' ')
        .replace(/\s*\n\s*/g, '\n')
        .trim(),
    );
}

/** Words with their horizontal extent in points. Right-to-left ones are spelt in visual order. */
export function readPdfWords(bytes: Uint8Array): PdfWord[] {
  const html = runPoppler('pdftotext', ['-bbox', '-', '-'], bytes);
  return [...html.matchAll(/<word xMin="(.+?)".*?xMax="(.+?)".*?>(.*?)</g)].map(
    ([, left, right, text = '']) => ({ text, left: Number(left), right: Number(right) }),
  );
}

export function readPdfInfo(bytes: Uint8Array, options: string[] = []): string {
  return runPoppler('pdfinfo', [...options, '-'], bytes);
}
