import { DOMSerializer, type Fragment, type Node, type Schema } from '@tiptap/pm/model';

import { LINK } from '../model/link';
import { getFormat, isListItem } from '../model/textBlock';

/** Writes standard HTML for other apps: nested lists, and links with an href. */
export class ClipboardSerializer extends DOMSerializer {
  constructor(schema: Schema) {
    super(DOMSerializer.nodesFromSchema(schema), {
      ...DOMSerializer.marksFromSchema(schema),
      [LINK]: (mark) => ['a', { href: mark.attrs.href }, 0],
    });
  }

  override serializeFragment(
    fragment: Fragment,
    options?: { document?: Document },
    target: HTMLElement | DocumentFragment = document.createDocumentFragment(),
  ): HTMLElement | DocumentFragment {
    if (fragment.firstChild?.isInline) return super.serializeFragment(fragment, options, target);
    const openLists: HTMLElement[] = [];
    for (const node of fragment.content) {
      if (isListItem(getFormat(node))) {
        this.appendItem(node, openLists, target);
      } else {
        openLists.length = 0;
        target.append(this.serializeNode(node, options));
      }
    }
    return target;
  }

  /** `openLists` has the list that is being written at each depth. */
  private appendItem(node: Node, openLists: HTMLElement[], root: ParentNode): void {
    const { kind, depth, ordered, checked } = getFormat(node);
    const tagName = kind === 'list' && ordered ? 'ol' : 'ul';
    openLists.splice(openLists[depth]?.matches(tagName) ? depth + 1 : depth);
    while (openLists.length <= depth) {
      const parentList = openLists.at(-1);
      const list = document.createElement(tagName);
      (parentList?.lastElementChild ?? parentList ?? root).append(list);
      openLists.push(list);
    }
    const item = document.createElement('li');
    if (kind === 'checklist') item.dataset.checked = String(checked);
    openLists.at(-1)?.append(this.serializeFragment(node.content, {}, item));
  }
}
