const LIST_SELECTOR = 'ul, ol';
const BLOCK_SELECTOR = 'p, div, h1, h2, h3, h4, h5, h6, blockquote, pre';
const CELL_SEPARATOR = ' | ';

type ListItem = { list: 'bullet' | 'number' | 'check'; depth: number; checked: boolean };

/** The flat element that the text block's parse rule reads, with the content of `source`. */
function createItemElement(source: Element, { list, depth, checked }: ListItem): HTMLElement {
  const element = source.ownerDocument.createElement('div');
  Object.assign(element.dataset, { list, depth: String(depth), checked: String(checked) });
  element.append(...source.childNodes);
  return element;
}

/** Turns the blocks inside `container` into lines, since a block cannot hold blocks. */
function unwrapBlocks(container: Element): void {
  for (const block of [...container.querySelectorAll(BLOCK_SELECTOR)].reverse()) {
    const isFollowed = block.nextElementSibling?.textContent && block.textContent;
    const lineBreaks = isFollowed ? [container.ownerDocument.createElement('br')] : [];
    block.replaceWith(...block.childNodes, ...lineBreaks);
  }
}

function getListDepth(item: Element): number {
  const level = Number(item.getAttribute('aria-level') ?? item.getAttribute('data-aria-level'));
  if (level > 0) return level - 1;
  const list = item.parentElement?.closest(LIST_SELECTOR);
  const isNested = list?.parentElement?.closest(LIST_SELECTOR);
  return list && isNested ? getListDepth(list) + 1 : 0;
}

/** Reads a checkbox as written by Google Docs, GitHub, Tiptap and Sheaf; null without one. */
function readCheckedState(item: Element): boolean | null {
  const state = item.getAttribute('aria-checked') ?? item.getAttribute('data-checked');
  if (state !== null) return state === 'true';
  return item.querySelector('input[type=checkbox]')?.hasAttribute('checked') ?? null;
}

function flattenLists(body: HTMLElement): void {
  // Innermost first, so that nested items have moved out by the time their parent is read.
  for (const item of [...body.querySelectorAll('li')].reverse()) {
    const depth = getListDepth(item);
    const nestedLists = [...item.querySelectorAll(LIST_SELECTOR)].filter(
      (list) => !item.contains(list.parentElement?.closest(LIST_SELECTOR) ?? null),
    );
    item.after(...nestedLists);
    const checked = readCheckedState(item);
    const marker = item.closest(LIST_SELECTOR)?.matches('ol') ? 'number' : 'bullet';
    const list = checked === null ? marker : 'check';
    unwrapBlocks(item);
    item.replaceWith(createItemElement(item, { list, depth, checked: checked ?? false }));
  }
}

/** Word writes an item as a paragraph with its level in a style and its marker as text. */
function convertWordLists(body: HTMLElement): void {
  for (const paragraph of body.querySelectorAll('p[style*="mso-list"]')) {
    const level = /mso-list:\s*l\d+\s+level(\d+)/.exec(paragraph.getAttribute('style') ?? '')?.[1];
    if (!level) continue;
    const marker = paragraph.querySelector('[style*="mso-list"][style*="Ignore"]');
    const list = /\d|\w[.)]/.test(marker?.textContent ?? '') ? 'number' : 'bullet';
    marker?.remove();
    paragraph.replaceWith(
      createItemElement(paragraph, { list, depth: Number(level) - 1, checked: false }),
    );
  }
}

/** Documents have no tables, so each row becomes a paragraph. */
function flattenTables(body: HTMLElement): void {
  for (const table of [...body.querySelectorAll('table')].reverse()) {
    // A single column is page layout, and its blocks are kept as they are.
    if ([...table.rows].every((row) => row.cells.length <= 1)) continue;
    const paragraphs = [...table.rows].map((row) => {
      const paragraph = body.ownerDocument.createElement('p');
      [...row.cells].forEach((cell, index) => {
        unwrapBlocks(cell);
        paragraph.append(index > 0 ? CELL_SEPARATOR : '', ...cell.childNodes);
      });
      return paragraph;
    });
    table.replaceWith(...paragraphs);
  }
}

function isBlankNode(node: Node | null): boolean {
  return node?.nodeName === 'BR' || (node?.nodeName === '#text' && !node.textContent?.trim());
}

/** A line break or a space between two blocks, as Google Docs writes, would become a paragraph. */
function removeBlankNodesBetweenBlocks(body: HTMLElement): void {
  for (const block of body.querySelectorAll(`${BLOCK_SELECTOR}, ${LIST_SELECTOR}`)) {
    for (const side of ['previousSibling', 'nextSibling'] as const) {
      while (isBlankNode(block[side])) block[side]?.remove();
    }
  }
  body.querySelector('br.Apple-interchange-newline')?.remove();
}

/** Rewrites the lists and tables of clipboard HTML as flat blocks. Nothing in it runs or loads. */
export function normalizePastedHtml(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  convertWordLists(body);
  flattenLists(body);
  flattenTables(body);
  removeBlankNodesBetweenBlocks(body);
  return body.innerHTML;
}
