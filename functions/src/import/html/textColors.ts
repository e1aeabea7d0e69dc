import type { Element } from 'domhandler';

import { isDistinctHighlight, isDistinctTextColor } from '../colors';
import { BLOCK_TAGS } from './elements';
import type { Style } from './styles';

export type TextColors = { hasTextColor: boolean; hasHighlight: boolean };

/** The colours of the text inside `element`. The background of a block is not a highlight. */
export function getTextColors(element: Element, style: Style, inherited: TextColors): TextColors {
  const { name, attribs } = element;
  const color = style.get('color') ?? (name === 'font' ? attribs.color : undefined);
  const background = style.get('background-color') ?? style.get('background');
  const hasBackground =
    background !== undefined && !BLOCK_TAGS.has(name) && isDistinctHighlight(background);
  return {
    hasTextColor: color === undefined ? inherited.hasTextColor : isDistinctTextColor(color),
    hasHighlight: inherited.hasHighlight || name === 'mark' || hasBackground,
  };
}
