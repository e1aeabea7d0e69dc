import { Parser } from 'htmlparser2';

import { isDistinctHighlight, isDistinctTextColor } from '../colors';
import type { ConversionContext } from '../conversion';

/** The attributes of each property of one run, by tag name. */
type RunProperties = Map<string, Record<string, string>>;

const COLOR_TAG = /<w:(?:color|highlight|shd)\s/;

function hasHighlight(properties: RunProperties): boolean {
  const highlight = properties.get('w:highlight')?.['w:val'] ?? 'none';
  const shading = properties.get('w:shd')?.['w:fill'] ?? 'auto';
  return (highlight !== 'none' && highlight !== 'white') || isDistinctHighlight(shading);
}

/** Reports the colours set directly on text. Those of styles and links are a template's defaults. */
export function reportColors(bodyXml: string, context: ConversionContext): void {
  if (!COLOR_TAG.test(bodyXml)) return;
  const openTags: string[] = [];
  const properties: RunProperties = new Map();

  new Parser(
    {
      onopentag(name, attributes) {
        if (name === 'w:r') properties.clear();
        const isRunProperty = openTags.at(-1) === 'w:rPr' && openTags.at(-2) === 'w:r';
        if (isRunProperty) properties.set(name, attributes);
        openTags.push(name);
      },
      ontext(text) {
        if (openTags.at(-1) !== 'w:t' || text.trim() === '') return;
        const color = properties.get('w:color')?.['w:val'] ?? 'auto';
        const isLink = openTags.includes('w:hyperlink');
        if (!isLink && isDistinctTextColor(color)) context.addWarning('textColors');
        if (hasHighlight(properties)) context.addWarning('highlights');
      },
      onclosetag() {
        openTags.pop();
      },
    },
    { xmlMode: true },
  ).end(bodyXml);
}
