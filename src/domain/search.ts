/** A part of a passage, highlighted when it matches a search term. */
export interface PassageSegment {
  text: string;
  isMatch: boolean;
}

const LEADING_CONTEXT_LENGTH = 24;
const PASSAGE_LENGTH = 160;

// Letters that Unicode normalization does not decompose, and the Greek final sigma.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Removes differences of case and accent. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function parseTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

export function matchesTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** For each of `characters`, whether it is part of an occurrence of one of `terms`. */
function findMatchFlags(characters: readonly string[], terms: readonly string[]): boolean[] {
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedText = normalizedCharacters.join('');
  const isOffsetMatched = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      isOffsetMatched.fill(true, offset, offset + term.length);
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }

  let endOffset = 0;
  return normalizedCharacters.map(({ length }) => {
    endOffset += length;
    // A combining accent normalizes to nothing, and takes the flag of the letter before it.
    return isOffsetMatched.slice(endOffset - Math.max(length, 1), endOffset).includes(true);
  });
}

function findPassageStart(characters: readonly string[], firstMatchIndex: number): number {
  const earliestIndex = firstMatchIndex - LEADING_CONTEXT_LENGTH;
  if (earliestIndex <= 0) return 0;
  const spaceIndex = characters.indexOf(' ', earliestIndex);
  return spaceIndex !== -1 && spaceIndex < firstMatchIndex ? spaceIndex + 1 : earliestIndex;
}

/** The part of `text` around its first match, on one line, split at the matches. */
export function createPassage(text: string, terms: readonly string[]): PassageSegment[] {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const matchFlags = findMatchFlags(characters, terms);
  const startIndex = findPassageStart(characters, matchFlags.indexOf(true));
  const endIndex = startIndex + PASSAGE_LENGTH;
  const segments: PassageSegment[] = [];

  function appendText(addedText: string, isMatch: boolean): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += addedText;
    else segments.push({ text: addedText, isMatch });
  }

  if (startIndex > 0) appendText('…', false);
  characters
    .slice(startIndex, endIndex)
    .forEach((character, index) => appendText(character, matchFlags[startIndex + index] === true));
  if (endIndex < characters.length) appendText('…', false);
  return segments;
}
