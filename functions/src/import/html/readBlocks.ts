import { type ChildNode, type Element, isTag, isText } from 'domhandler';

import type { TextRun } from '../../../../src/domain/inlineContent';
import type { ConversionContext } from '../conversion';
import type { BlockStyle } from '../documentBuilder';
import {
  BLOCK_TAGS,
  getHeadingStyle,
  getOmissionKind,
  INVISIBLE_TAGS,
  isCheckboxImage,
} from './elements';
import {
  convertScriptDigits,
  getInlineFormats,
  type InlineFormats,
  isCodeBlock,
  resolveLink,
} from './inlineFormats';
import {
  createListScope,
  getCheckboxState,
  getListItemStyle,
  getWordListItemStyle,
  isWordListMarker,
  type ListScope,
} from './lists';
import type { Style, StyleResolver } from './styles';
import { isDataTable } from './tableLayout';
import { CHECKED_GLYPH, hasText, type TextBlock, UNCHECKED_GLYPH } from './textBlocks';
import { getTextColors, type TextColors } from './textColors';

export type SourceBlock = TextBlock | { table: Element };

export type ReaderOptions = {
  resolveStyle: StyleResolver;
  /** True for HTML whose spaces and tabs are all content, as in a Word document. */
  isWhitespaceSignificant: boolean;
  context: ConversionContext;
};

/** `block` is set once the item has text. Its further paragraphs are appended to that. */
type ListItem = { style: BlockStyle; block?: TextBlock };

/** What a node inherits from its ancestors. */
type Scope = {
  tagName: string;
  formats: InlineFormats;
  colors: TextColors;
  isPreformatted: boolean;
  heading: BlockStyle | null;
  list: ListScope | null;
  item: ListItem | null;
};

const ROOT_SCOPE: Scope = {
  tagName: '',
  formats: {},
  colors: { hasTextColor: false, hasHighlight: false },
  isPreformatted: false,
  heading: null,
  list: null,
  item: null,
};

function applyLink(
  formats: InlineFormats,
  href: string,
  context: ConversionContext,
): InlineFormats {
  const target = resolveLink(href);
  // A link to a position in the same page loses nothing but the jump.
  if (target === null && !href.startsWith('#')) context.addWarning('links');
  return target === null ? formats : { ...formats, href: target };
}

/** Links and code have colours that their author did not choose. */
function reportColors({ colors, formats }: Scope, context: ConversionContext): void {
  if (formats.code) return;
  if (colors.hasTextColor && !formats.href) context.addWarning('textColors');
  if (colors.hasHighlight) context.addWarning('highlights');
}

function createScope(
  element: Element,
  style: Style,
  parent: Scope,
  context: ConversionContext,
): Scope {
  const { name, attribs } = element;
  const formats = getInlineFormats(element, style, parent.formats);
  const isList = name === 'ul' || name === 'ol';
  const itemStyle =
    name === 'li'
      ? getListItemStyle(element, style, parent.list)
      : getWordListItemStyle(element, style);
  return {
    tagName: name,
    formats: name === 'a' && attribs.href ? applyLink(formats, attribs.href, context) : formats,
    colors: getTextColors(element, style, parent.colors),
    isPreformatted: parent.isPreformatted || isCodeBlock(element, style),
    heading: getHeadingStyle(element) ?? parent.heading,
    list: isList ? createListScope(element, style, parent.list) : parent.list,
    item: itemStyle ? { style: itemStyle } : parent.item,
  };
}

/** Flattens HTML into text blocks and data tables, in document order. */
export function readBlocks(nodes: readonly ChildNode[], options: ReaderOptions): SourceBlock[] {
  const { resolveStyle, isWhitespaceSignificant, context } = options;
  const blocks: SourceBlock[] = [];
  let runs: TextRun[] = [];

  function appendText(sourceText: string, scope: Scope): void {
    const { tagName, formats, isPreformatted } = scope;
    if (sourceText.trim() !== '') reportColors(scope, context);
    let text = convertScriptDigits(sourceText, tagName);
    if (!isPreformatted && !isWhitespaceSignificant) {
      text = text.replace(/[ \t\n\f\r]+/g, ' ');
      if (' \n'.includes(runs.at(-1)?.text.at(-1) ?? ' ')) text = text.replace(/^ /, '');
    }
    // Links are drawn underlined anyway.
    const underline = formats.href ? undefined : formats.underline;
    if (text !== '') runs.push({ ...formats, underline, text });
  }

  function endBlock({ heading, item }: Scope): void {
    const block = { style: heading ?? { kind: 'paragraph' as const }, runs };
    runs = [];
    if (!block.runs.some(hasText)) return;
    if (item?.block && item.block === blocks.at(-1)) {
      for (const run of [{ text: '\n' }, ...block.runs]) item.block.runs.push(run);
    } else if (item && !item.block && !heading) {
      item.block = { ...block, style: item.style };
      blocks.push(item.block);
    } else {
      blocks.push(block);
    }
  }

  function readContainer(element: Element, parent: Scope): void {
    const style = resolveStyle(element);
    if (isWordListMarker(style)) return;
    const scope = createScope(element, style, parent, context);
    const isBlock = BLOCK_TAGS.has(element.name);
    if (isBlock) endBlock(parent);
    readNodes(element.children, scope);
    if (isBlock) endBlock(scope);
  }

  function readElement(element: Element, scope: Scope): void {
    if (INVISIBLE_TAGS.has(element.name) || isCheckboxImage(element)) return;
    const omissionKind = getOmissionKind(element);
    const isChecked = getCheckboxState(element);
    if (omissionKind) {
      context.addWarning(omissionKind);
    } else if (element.name === 'br') {
      runs.push({ text: '\n' });
    } else if (isDataTable(element)) {
      endBlock(scope);
      blocks.push({ table: element });
    } else if (isChecked === null) {
      readContainer(element, scope);
    } else {
      runs.push({ text: `${isChecked ? CHECKED_GLYPH : UNCHECKED_GLYPH} ` });
      readNodes(element.children, scope);
    }
  }

  function readNodes(childNodes: readonly ChildNode[], scope: Scope): void {
    for (const node of childNodes) {
      if (isText(node)) appendText(node.data, scope);
      else if (isTag(node)) readElement(node, scope);
    }
  }

  readNodes(nodes, ROOT_SCOPE);
  endBlock(ROOT_SCOPE);
  return blocks;
}
