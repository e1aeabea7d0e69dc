import { chargeWork } from '../../limits';
import { listIndexes } from '../../values/matrix';
import type { Reference } from '../../values/reference';
import { listScalars } from '../collections';
import { addAliases, defineFunction } from '../definition';
import { reference, text } from '../parameters';
import { joinText } from './joining';

const FULL_WIDTH_OFFSET = 0xfee0;
const PRINTABLE_ASCII = String.fromCharCode(...listIndexes(94).map((index) => index + 0x21));

// Each pair of strings is parallel. A voiced half-width katakana is two characters long.
const HALF_WIDTH_KANA = '｡｢｣､･ｦｧｨｩｪｫｬｭｮｯｰｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜﾝﾞﾟ';
const FULL_WIDTH_KANA =
  '。「」、・ヲァィゥェォャュョッーアイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワン゛゜';
const HALF_WIDTH_VOICED_KANA = 'ｶﾞｷﾞｸﾞｹﾞｺﾞｻﾞｼﾞｽﾞｾﾞｿﾞﾀﾞﾁﾞﾂﾞﾃﾞﾄﾞﾊﾞﾋﾞﾌﾞﾍﾞﾎﾞﾊﾟﾋﾟﾌﾟﾍﾟﾎﾟｳﾞ';
const FULL_WIDTH_VOICED_KANA = 'ガギグゲゴザジズゼゾダヂヅデドバビブベボパピプペポヴ';

/** Of two pairs with the same character, the later one converts it. */
const WIDTH_PAIRS: [half: string, full: string][] = [
  ...Array.from(PRINTABLE_ASCII, (half): [string, string] => [
    half,
    String.fromCharCode(half.charCodeAt(0) + FULL_WIDTH_OFFSET),
  ]),
  ['ｰ', '―'],
  ...Array.from(FULL_WIDTH_KANA, (full, index): [string, string] => [
    HALF_WIDTH_KANA[index]!,
    full,
  ]),
  ...Array.from(FULL_WIDTH_VOICED_KANA, (full, index): [string, string] => [
    HALF_WIDTH_VOICED_KANA.slice(2 * index, 2 * index + 2),
    full,
  ]),
  // Japanese character sets pair these five differently from Unicode.
  [' ', '\u3000'],
  ['"', '”'],
  ["'", '’'],
  ['`', '‘'],
  ['\\', '￥'],
];

const FULL_BY_HALF_WIDTH = new Map(WIDTH_PAIRS);
const HALF_BY_FULL_WIDTH = new Map(WIDTH_PAIRS.map(([half, full]) => [full, half]));

/** Prefers a two-character key of `replacements` to a one-character key. */
function convertWidth(input: string, replacements: Map<string, string>): string {
  chargeWork(input.length);
  let result = '';
  for (let index = 0; index < input.length; index++) {
    const character = input[index]!;
    const next = input[index + 1];
    const voiced = next === 'ﾞ' || next === 'ﾟ' ? replacements.get(character + next) : undefined;
    if (voiced) index++;
    result += voiced ?? replacements.get(character) ?? character;
  }
  return result;
}

/** Excel returns the text itself where a cell has no furigana, and Sheaf's cells never have any. */
function joinReadings(range: Reference): string {
  return joinText(
    listScalars([range]).filter((value) => typeof value === 'string'),
    [''],
  );
}

export const JAPANESE_FUNCTIONS = [
  defineFunction(
    'ASC',
    'Changes full-width letters, digits and katakana to half-width.',
    [text('text')],
    (input) => convertWidth(input, HALF_BY_FULL_WIDTH),
  ),
  ...addAliases(
    defineFunction(
      'DBCS',
      'Changes half-width letters, digits and katakana to full-width.',
      [text('text')],
      (input) => convertWidth(input, FULL_BY_HALF_WIDTH),
    ),
    'JIS',
  ),
  {
    ...defineFunction(
      'PHONETIC',
      'The text of cells, which stands in for their furigana.',
      [reference('range')],
      joinReadings,
    ),
    // An imported file may have furigana, so its formula keeps the value that Excel gave it.
    needsUnstoredInformation: (): boolean => true,
  },
];
