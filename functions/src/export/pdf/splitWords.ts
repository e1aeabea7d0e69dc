import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { joinRuns, type TextRun } from '../../../../src/domain/inlineContent';
import { hasRightToLeftScript, isRightToLeftParagraph } from '../print/direction';
import { getPrimaryTypeface, selectTypeface, type Typeface } from './fonts';

/** Text in one font, format and direction, which the font engine can shape in one call. */
export interface Fragment {
  text: string;
  run: TextRun;
  typeface: Typeface;
  /** The bidirectional embedding level, which is odd in right-to-left text. */
  level: number;
}

/** The text between two line break opportunities, with its trailing spaces. */
export interface Word {
  fragments: Fragment[];
  endsLine: boolean;
}

const GRAPHEME_CLUSTER = /\p{RGI_Emoji}|.[\p{M}\u200c\u200d]*/gsv;
const PRINTABLE_ASCII = /^[ -~]*$/;
const THAI_SCRIPT = /\p{Script=Thai}/u;

const bidi = createBidi();
// The line breaking algorithm leaves Thai, which has no spaces, to a dictionary.
const thaiSegmenter = new Intl.Segmenter('th', { granularity: 'word' });

export function splitClusters(text: string): string[] {
  return text.match(GRAPHEME_CLUSTER) ?? [];
}

function getEmbeddingLevels(text: string, isRightToLeft: boolean): Uint8Array {
  if (!hasRightToLeftScript(text)) return new Uint8Array(text.length);
  // bidi-js reads a surrogate as a left-to-right letter, while an emoji is neutral.
  const maskedText = text.replace(/[\ud800-\udfff]/g, '\ufffc');
  return bidi.getEmbeddingLevels(maskedText, isRightToLeft ? 'rtl' : 'ltr').levels;
}

function listWordTexts(text: string): string[] {
  return [...new LineBreaker(text)].flatMap(({ substring }) =>
    THAI_SCRIPT.test(substring)
      ? Array.from(thaiSegmenter.segment(substring), ({ segment }) => segment)
      : substring,
  );
}

// The font engine takes the direction from the script. Where the level disagrees, as for a bracket
// in Hebrew or an Arabic digit, each cluster stays a fragment of its own and is ordered by level.
function hasScriptDirection({ text, level }: Fragment): boolean {
  return hasRightToLeftScript(text) === (level % 2 === 1);
}

export function hasSameStyle(left: Fragment, right: Fragment): boolean {
  return left.run === right.run && left.typeface === right.typeface && left.level === right.level;
}

function splitFragments(text: string, run: TextRun, levels: Uint8Array): Fragment[] {
  if (PRINTABLE_ASCII.test(text) && levels.every((level) => level === 0)) {
    return [{ text, run, typeface: getPrimaryTypeface(run), level: 0 }];
  }
  const fragments: Fragment[] = [];
  let offset = 0;
  for (const cluster of splitClusters(text)) {
    const level = levels[offset] ?? 0;
    offset += cluster.length;
    if (cluster === '\n') continue;
    const mirroredCluster = level % 2 === 1 ? bidi.getMirroredCharacter(cluster) : null;
    const typeface = selectTypeface(cluster, run);
    const fragment = { text: mirroredCluster ?? cluster, run, typeface, level };
    const previous = fragments.at(-1);
    const canJoin = previous && hasSameStyle(previous, fragment) && hasScriptDirection(previous);
    if (canJoin && hasScriptDirection(fragment)) previous.text += fragment.text;
    else fragments.push(fragment);
  }
  return fragments;
}

/** Splits a paragraph at its line break opportunities, in logical order. */
export function splitWords(runs: readonly TextRun[]): Word[] {
  const text = joinRuns(runs);
  const levels = getEmbeddingLevels(text, isRightToLeftParagraph(runs));
  let offset = 0;
  let runIndex = 0;
  let runStart = 0;

  return listWordTexts(text).map((wordText) => {
    const wordEnd = offset + wordText.length;
    const fragmentLists: Fragment[][] = [];
    for (let run = runs[runIndex]; run && offset < wordEnd; run = runs[runIndex]) {
      const runEnd = runStart + run.text.length;
      const end = Math.min(wordEnd, runEnd);
      fragmentLists.push(
        splitFragments(text.slice(offset, end), run, levels.subarray(offset, end)),
      );
      offset = end;
      if (end === runEnd) {
        runIndex += 1;
        runStart = runEnd;
      }
    }
    return { fragments: fragmentLists.flat(), endsLine: wordText.endsWith('\n') };
  });
}
