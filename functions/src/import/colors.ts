// Editors write black, grey and near-black on ordinary text, and white behind it.

/** Chroma is the difference between the largest and the smallest RGB channel, from 0 to 255. */
const MIN_TEXT_CHROMA = 64;
const MIN_HIGHLIGHT_CHROMA = 18;

const HEX_COLOR = /^#?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/;
const SHORT_HEX_COLOR = /^#([\da-f])([\da-f])([\da-f])$/;
const RGB_COLOR = /^rgba?\((\d+)[, ]+(\d+)[, ]+(\d+)(?:[,/ ]+([\d.]+))?/;
const NEUTRAL_KEYWORD =
  /^(?:black|white|whitesmoke|silver|gainsboro|[a-z]*gr[ae]y|window(?:text)?|transparent|none|auto|currentcolor|inherit|initial|revert|unset)$/;

/** Empty for a transparent or unrecognized colour. */
function parseChannels(color: string): number[] {
  const hexMatch = HEX_COLOR.exec(color.replace(SHORT_HEX_COLOR, '$1$1$2$2$3$3'));
  if (hexMatch) return hexMatch.slice(1).map((digits) => parseInt(digits, 16));
  const rgbMatch = RGB_COLOR.exec(color);
  return rgbMatch && Number(rgbMatch[4] ?? 1) > 0 ? rgbMatch.slice(1, 4).map(Number) : [];
}

function hasChroma(value: string, minimumChroma: number): boolean {
  const color = value.toLowerCase();
  const channels = parseChannels(color);
  if (channels.length === 0) return /^[a-z]+$/.test(color) && !NEUTRAL_KEYWORD.test(color);
  return Math.max(...channels) - Math.min(...channels) >= minimumChroma;
}

/** `color` is a CSS colour, or Word's RRGGBB. */
export function isDistinctTextColor(color: string): boolean {
  return hasChroma(color, MIN_TEXT_CHROMA);
}

/** `color` is a CSS colour, or Word's RRGGBB. */
export function isDistinctHighlight(color: string): boolean {
  return hasChroma(color, MIN_HIGHLIGHT_CHROMA);
}
