const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Strings among `children` become text nodes, never markup. */
export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  attributes: Record<string, string> = {},
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

/** `pathData` is a Material Design icon from @mdi/js. */
export function createIcon(pathData: string): SVGElement {
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', pathData);
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.append(path);
  return icon;
}

/** A button that leaves the focus and the selection where they are. */
export function createButton(
  attributes: Record<string, string>,
  children: (Node | string)[],
  onPress: () => void,
): HTMLButtonElement {
  const button = createElement('button', { type: 'button', ...attributes }, children);
  button.addEventListener('mousedown', (event) => event.preventDefault());
  button.addEventListener('click', onPress);
  return button;
}
