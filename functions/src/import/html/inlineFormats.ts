import type { Element } from 'domhandler';

import { isAllowedLink, type TextRun } from '../../../../src/domain/inlineContent';
import type { Style } from './styles';

export type InlineFormats = Omit<TextRun, 'text'>;

const MAX_LINK_LENGTH = 8_000;
const MIN_BOLD_WEIGHT = 600;

const FORMAT_TAGS = {
  bold: ['b', 'strong', 'th'],
  italic: ['i', 'em', 'cite', 'dfn', 'var'],
  underline: ['u', 'ins'],
  strike: ['s', 'strike', 'del'],
  code: ['code', 'kbd', 'samp', 'tt', 'pre'],
};

const SCRIPT_DIGITS = new Map([
  ['sup', '⁰¹²³⁴⁵⁶⁷⁸⁹'],
  ['sub', '₀₁₂₃₄₅₆₇₈₉'],
]);

export function isCodeBlock(element: Element, style: Style): boolean {
  return element.name === 'pre' || style.has('--en-codeblock') || style.has('-en-codeblock');
}

/** The formats inside `element`. Its style outranks its tag: <b style="font-weight:normal">. */
export function getInlineFormats(
  element: Element,
  style: Style,
  inherited: InlineFormats,
): InlineFormats {
  const hasFormat = (format: keyof typeof FORMAT_TAGS): boolean =>
    inherited[format] ?? FORMAT_TAGS[format].includes(element.name);
  const weight = style.get('font-weight');
  const fontStyle = style.get('font-style');
  const decoration = style.get('text-decoration-line') ?? style.get('text-decoration') ?? '';
  const isBold = weight
    ? weight.startsWith('bold') || parseInt(weight, 10) >= MIN_BOLD_WEIGHT
    : hasFormat('bold');
  return {
    bold: isBold || undefined,
    italic: (fontStyle ? /^(?:italic|oblique)/.test(fontStyle) : hasFormat('italic')) || undefined,
    underline: hasFormat('underline') || decoration.includes('underline') || undefined,
    strike: hasFormat('strike') || decoration.includes('line-through') || undefined,
    code: hasFormat('code') || isCodeBlock(element, style) || undefined,
    href: inherited.href,
  };
}

/** Returns the target of a link without Google's redirect, or null if Sheaf cannot open it. */
export function resolveLink(href: string): string | null {
  const url = URL.canParse(href) ? new URL(href) : null;
  const isRedirect = url?.hostname === 'www.google.com' && url.pathname === '/url';
  const target = ((isRedirect && url.searchParams.get('q')) || href).trim().replace(/ /g, '%20');
  const isUsable = isAllowedLink(target) && JSON.stringify(target).length <= MAX_LINK_LENGTH;
  return isUsable ? target : null;
}

/** Sheaf has no superscript, and 10<sup>2</sup> must not read as 102. */
export function convertScriptDigits(text: string, parentTagName: string): string {
  const digits = SCRIPT_DIGITS.get(parentTagName);
  if (!digits || !/^\d+$/.test(text)) return text;
  return text.replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}
