import { TITLE_STYLE } from '../../common/word';

const WORD_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const NESTED_LIST_STYLE_LEVELS = [2, 3, 4, 5];

/** Precedes mammoth's own map. The first match wins, so a numbered heading stays a heading. */
export const STYLE_MAP = [
  `p[style-name='${TITLE_STYLE.name}'] => title:fresh`,
  "p[style-name='Title'] => h1:fresh",
  ...WORD_LEVELS.flatMap((level) => [
    `p.Heading${level} => h${Math.min(level, 6)}:fresh`,
    `p[style-name='Heading ${level}'] => h${Math.min(level, 6)}:fresh`,
  ]),
  // Word's own list styles have their depth in their name, and are all on numbering level 1.
  ...NESTED_LIST_STYLE_LEVELS.flatMap((level) => [
    `p[style-name='List Bullet ${level}'] => ul > li[aria-level='${level}']:fresh`,
    `p[style-name='List Number ${level}'] => ol > li[aria-level='${level}']:fresh`,
  ]),
  // Mammoth's own rules stop at five levels.
  ...WORD_LEVELS.flatMap((level) => [
    `p:unordered-list(${level}) => ul > li[aria-level='${level}']:fresh`,
    `p:ordered-list(${level}) => ol > li[aria-level='${level}']:fresh`,
  ]),
  "p[style-name='Caption'] => caption:fresh",
  "p[style-name='Table Caption'] => caption:fresh",
  "p[style-name='Source Code'] => pre:fresh",
  "p[style-name='HTML Preformatted'] => pre:fresh",
  "r[style-name='Verbatim Char'] => code",
  "r[style-name='HTML Code'] => code",
  "r[style-name='Emphasis'] => em",
  'u => u',
];
