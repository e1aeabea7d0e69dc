import type { Document, Element } from 'domhandler';
import { getElementsByTagName, textContent } from 'domutils';

/** CSS declarations by property name, in lower case. */
export type Style = ReadonlyMap<string, string>;

export type StyleResolver = (element: Element) => Style;

const EMPTY_STYLE: Style = new Map();
const CLASS_SELECTOR = /^(?:span|p|li)?\.([\w-]+)$/;
/** Only these are kept from a style sheet, so that resolving a class takes constant time. */
const CLASS_PROPERTIES =
  /^(?:font-weight|font-style|text-decoration(?:-line)?|text-align|color|background(?:-color)?)$/;

function parseDeclarations(declarations: string): [string, string][] {
  return declarations
    .toLowerCase()
    .split(';')
    .map((declaration) => declaration.split(':', 2))
    .map(([property = '', value = '']) => [property.trim(), value.trim()]);
}

export function listClassNames(element: Element): string[] {
  return element.attribs.class?.split(/\s+/) ?? [];
}

export function getInlineStyle({ attribs }: Element): Style {
  return attribs.style === undefined ? EMPTY_STYLE : new Map(parseDeclarations(attribs.style));
}

/** Resolves inline styles and single-class rules, in which Google Docs keeps all formats. */
export function createStyleResolver(document: Document): StyleResolver {
  const stylesByClassName = new Map<string, Map<string, string>>();
  for (const rule of textContent(getElementsByTagName('style', document)).split('}')) {
    const [selectors = '', declarations = ''] = rule.split('{');
    const ruleStyle = new Map(
      parseDeclarations(declarations).filter(([property]) => CLASS_PROPERTIES.test(property)),
    );
    for (const selector of selectors.split(',')) {
      const className = CLASS_SELECTOR.exec(selector.trim())?.[1];
      if (!className || ruleStyle.size === 0) continue;
      const previousStyle = stylesByClassName.get(className) ?? [];
      stylesByClassName.set(className, new Map([...previousStyle, ...ruleStyle]));
    }
  }

  return (element) => {
    const inlineStyle = getInlineStyle(element);
    const classEntries = listClassNames(element).flatMap((className) => [
      ...(stylesByClassName.get(className) ?? []),
    ]);
    return classEntries.length === 0 ? inlineStyle : new Map([...classEntries, ...inlineStyle]);
  };
}
