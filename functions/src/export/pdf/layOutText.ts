import type { TextRun } from '../../../../src/domain/inlineContent';
import { setFont } from './fonts';
import { type Fragment, hasSameStyle, splitClusters, splitWords, type Word } from './splitWords';

export interface MeasuredFragment extends Fragment {
  width: number;
}

export interface Line {
  /** From left to right. */
  fragments: MeasuredFragment[];
  width: number;
}

const TAB_SPACES = '    ';
// Shaping takes quadratic time, and a longer word is wider than any line.
const MAX_SHAPED_LENGTH = 500;

function normalizeRun(run: TextRun): TextRun {
  const text = run.text
    .normalize()
    .replaceAll('\t', TAB_SPACES)
    .replace(/\r\n?|[\u2028\u2029]/g, '\n');
  return { ...run, text };
}

function trimEnd(fragments: readonly Fragment[]): Fragment[] {
  const lastIndex = fragments.findLastIndex(({ text }) => text.trim() !== '');
  return fragments
    .slice(0, lastIndex + 1)
    .map((fragment, index) =>
      index === lastIndex ? { ...fragment, text: fragment.text.trimEnd() } : fragment,
    );
}

function splitIntoClusterWords({ fragments, endsLine }: Word): Word[] {
  const clusters = fragments.flatMap((fragment) =>
    splitClusters(fragment.text).map((text) => ({ ...fragment, text })),
  );
  return clusters.map((cluster, index) => ({
    fragments: [cluster],
    endsLine: endsLine && index === clusters.length - 1,
  }));
}

/** Joins left-to-right neighbours, so that a line of plain text is drawn in one call. */
function joinFragments(fragments: readonly Fragment[]): Fragment[] {
  const joinedFragments: Fragment[] = [];
  for (const fragment of fragments) {
    const previous = joinedFragments.at(-1);
    if (previous?.level === 0 && hasSameStyle(previous, fragment)) previous.text += fragment.text;
    else joinedFragments.push({ ...fragment });
  }
  return joinedFragments;
}

/** Rule L2 of the Unicode bidirectional algorithm. */
function orderVisually(fragments: readonly Fragment[], level = 0): Fragment[] {
  const groups: Fragment[][] = [];
  for (const fragment of fragments) {
    const group = groups.at(-1);
    if (fragment.level > level && group?.[0] && group[0].level > level) group.push(fragment);
    else groups.push([fragment]);
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) =>
    group[0]?.level === level ? group : orderVisually(group, level + 1),
  );
}

/** Breaks `runs` into at least one line of at most `maximumWidth` points. */
export function layOutText(
  pdf: PDFKit.PDFDocument,
  runs: readonly TextRun[],
  fontSize: number,
  maximumWidth: number,
): Line[] {
  function measureFragment({ text, typeface }: Fragment): number {
    setFont(pdf, typeface, fontSize);
    return pdf.widthOfString(text);
  }

  // Subtracts the trailing spaces, since measuring the trimmed text would shape the word twice.
  function measureWord({ fragments }: Word): { width: number; visibleWidth: number } {
    let width = 0;
    let visibleWidth = 0;
    for (const fragment of fragments) {
      width += measureFragment(fragment);
      const visibleLength = fragment.text.trimEnd().length;
      const spaces = { ...fragment, text: fragment.text.slice(visibleLength) };
      if (visibleLength > 0) visibleWidth = width - measureFragment(spaces);
    }
    return { width, visibleWidth };
  }

  function createLine(logicalFragments: readonly Fragment[]): Line {
    const fragments = orderVisually(joinFragments(trimEnd(logicalFragments))).map((fragment) => ({
      ...fragment,
      width: measureFragment(fragment),
    }));
    return { fragments, width: fragments.reduce((total, { width }) => total + width, 0) };
  }

  const lines: Fragment[][] = [[]];
  let lineWidth = 0;

  function startLine(): void {
    lines.push([]);
    lineWidth = 0;
  }

  function appendWord(word: Word, { width, visibleWidth } = measureWord(word)): void {
    if (lineWidth > 0 && lineWidth + visibleWidth > maximumWidth) startLine();
    lines.at(-1)?.push(...word.fragments);
    lineWidth += width;
    if (word.endsLine) startLine();
  }

  for (const word of splitWords(runs.map(normalizeRun))) {
    const isOverlong = word.fragments.some(({ text }) => text.length > MAX_SHAPED_LENGTH);
    const size = isOverlong ? null : measureWord(word);
    if (size && size.visibleWidth <= maximumWidth) appendWord(word, size);
    else for (const clusterWord of splitIntoClusterWords(word)) appendWord(clusterWord);
  }
  return lines.map(createLine);
}
