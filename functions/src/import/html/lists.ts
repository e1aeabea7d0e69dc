import { type Element, isTag } from 'domhandler';
import { textContent } from 'domutils';

import { LIMITS } from '../../../../src/domain/limits';
import type { BlockStyle } from '../documentBuilder';
import { getInlineStyle, listClassNames, type Style } from './styles';

export type ListScope = { depth: number; ordered: boolean; isChecklist: boolean };

const GOOGLE_DOCS_LIST_CLASS = /\blst-kix_\w+-(\d)\b/;

/** Google Docs writes nested lists as siblings, with the depth in a class name. */
export function createListScope(list: Element, style: Style, parent: ListScope | null): ListScope {
  const declaredDepth = GOOGLE_DOCS_LIST_CLASS.exec(list.attribs.class ?? '')?.[1];
  return {
    depth: declaredDepth === undefined ? (parent?.depth ?? -1) + 1 : Number(declaredDepth),
    ordered: list.name === 'ol',
    isChecklist: style.get('--en-todo') === 'true',
  };
}

function clampDepth(depth: number): number {
  return Math.min(Math.max(depth, 0), LIMITS.listDepth);
}

export function getListItemStyle(item: Element, style: Style, list: ListScope | null): BlockStyle {
  const level = parseInt(item.attribs['aria-level'] ?? '', 10);
  const depth = clampDepth(Number.isNaN(level) ? (list?.depth ?? 0) : level - 1);
  const state = item.attribs['aria-checked'] ?? item.attribs['data-checked'];
  if (state === undefined && !list?.isChecklist) {
    return { kind: 'list', depth, ordered: list?.ordered ?? false };
  }
  return { kind: 'checklist', depth, checked: (state ?? style.get('--en-checked')) === 'true' };
}

/** Word's "Save as web page" writes a list item as a paragraph that starts with its marker. */
export function isWordListMarker(style: Style): boolean {
  return style.get('mso-list') === 'ignore';
}

export function getWordListItemStyle(paragraph: Element, style: Style): BlockStyle | null {
  const level = /\blevel(\d)/.exec(style.get('mso-list') ?? '')?.[1];
  if (level === undefined || paragraph.name !== 'p') return null;
  let marker = paragraph.children.find(isTag);
  while (marker && !isWordListMarker(getInlineStyle(marker))) marker = marker.children.find(isTag);
  const ordered = marker !== undefined && /\w[.)]/.test(textContent(marker));
  return { kind: 'list', depth: clampDepth(Number(level) - 1), ordered };
}

/** Null unless `element` draws a checkbox: an input, Evernote's <en-todo> or Notion's box. */
export function getCheckboxState(element: Element): boolean | null {
  const { name, attribs } = element;
  if (name === 'en-todo') return attribs.checked === 'true';
  if (name === 'input' && attribs.type?.toLowerCase() === 'checkbox') return 'checked' in attribs;
  const classNames = name === 'div' && element.children.length === 0 ? listClassNames(element) : [];
  if (classNames.includes('checkbox-on')) return true;
  return classNames.includes('checkbox-off') ? false : null;
}
