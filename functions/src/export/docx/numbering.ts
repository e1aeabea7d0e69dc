import type { ILevelsOptions, INumberingOptions } from 'docx';
import { LIMITS } from '../../../../src/domain/limits';
import { PRINT_COLORS } from '../colors';
import { getNumberFormat, LIST_INDENT } from '../print/pageStyle';
import type { ListItem, PrintBlock } from '../print/printDocument';
import { toTwips } from './styles';

type ListDefinition = INumberingOptions['config'][number];

export interface Numbering {
  definitions: ListDefinition[];
  getReference(item: ListItem): string;
}

const CHECKBOX_FONT = 'Segoe UI Symbol';
const MARKER_WIDTH = 18;

function defineList(
  reference: string,
  getMarker: (depth: number) => Pick<ILevelsOptions, 'format' | 'text'>,
  markerStyle: { font?: string; color?: string } = {},
): ListDefinition {
  const levels = Array.from({ length: LIMITS.listDepth + 1 }, (_, depth): ILevelsOptions => {
    const indent = { left: toTwips((depth + 1) * LIST_INDENT), hanging: toTwips(MARKER_WIDTH) };
    const style = { paragraph: { indent }, run: { strike: false, ...markerStyle } };
    return { level: depth, ...getMarker(depth), style };
  });
  return { reference, levels };
}

function defineCheckboxList(reference: string, text: string, color: string): ListDefinition {
  return defineList(reference, () => ({ format: 'bullet', text }), { font: CHECKBOX_FONT, color });
}

const BULLETS = defineList('bullets', (depth) => ({
  format: 'bullet',
  text: depth % 2 === 0 ? '•' : '◦',
}));
const UNCHECKED_BOXES = defineCheckboxList('unchecked', '☐', PRINT_COLORS.secondaryText);
const CHECKED_BOXES = defineCheckboxList('checked', '☑', PRINT_COLORS.accent);

/** Word continues one count for each definition, so each numbered list gets its own. */
export function createNumbering(blocks: readonly PrintBlock[]): Numbering {
  const definitions = [BULLETS, UNCHECKED_BOXES, CHECKED_BOXES];
  const referencesByItem = new Map<PrintBlock, string>();
  const referencesByDepth: string[] = [];

  function addNumberedList(): string {
    const reference = `numbers${definitions.length}`;
    definitions.push(
      defineList(reference, (depth) => ({
        format: getNumberFormat(depth),
        text: `%${depth + 1}.`,
      })),
    );
    return reference;
  }

  blocks.forEach((block, blockIndex) => {
    if (block.kind !== 'numberedItem') return;
    if (block.number === 1) {
      const previous = blocks[blockIndex - 1];
      const isNested = previous?.kind === 'numberedItem' && previous.depth === block.depth - 1;
      const parentReference = isNested ? referencesByItem.get(previous) : undefined;
      referencesByDepth[block.depth] = parentReference ?? addNumberedList();
    }
    referencesByItem.set(block, referencesByDepth[block.depth] ?? addNumberedList());
  });

  function getReference(item: ListItem): string {
    if (item.kind !== 'checklistItem') return referencesByItem.get(item) ?? BULLETS.reference;
    return (item.isChecked ? CHECKED_BOXES : UNCHECKED_BOXES).reference;
  }

  return { definitions, getReference };
}
