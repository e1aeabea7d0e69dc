import { InputRule, Mark } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';

import { isAllowedLink } from '../../../domain/inlineContent';

export const LINK = 'link';

// A web address, without the punctuation that ends its sentence.
const ADDRESS = String.raw`https?:\/\/\S*[^\s.,;:!?)"'”’]`;
const CAPTURED_ADDRESS = new RegExp(`(${ADDRESS})`, 'i');
const TYPED_ADDRESS = new RegExp(String.raw`(${ADDRESS})[.,;:!?)"'”’]* $`, 'i');
const MARKDOWN_LINK = /\[([^[\]]+)\]\((\S+)\)$/;

export const Link = Mark.create({
  name: LINK,
  inclusive: false,
  addAttributes: () => ({ href: { default: null, rendered: false } }),
  parseHTML: () => [
    {
      tag: 'a[href]',
      getAttrs: (anchor) => isAllowedLink(anchor.getAttribute('href') ?? '') && null,
    },
  ],
  // Without an href the page has nothing to navigate to; a tap asks the host to open the link.
  renderHTML: ({ mark }) => ['a', { role: 'link', 'data-href': mark.attrs.href }, 0],

  addInputRules() {
    return [
      new InputRule({
        find: MARKDOWN_LINK,
        handler: ({ state, range, match: [, text = '', href = ''] }) => {
          if (!isAllowedLink(href)) return null;
          const linkedText = state.schema.text(text, [this.type.create({ href })]);
          state.tr.replaceWith(range.from, range.to, linkedText);
        },
      }),
      new InputRule({
        find: TYPED_ADDRESS,
        handler: ({ state, range, match: [text, href = ''] }) => {
          state.tr
            .insertText(text.slice(range.to - range.from), range.to)
            .addMark(range.from, range.from + href.length, this.type.create({ href }));
        },
      }),
    ];
  },
});

/** The text node `node`, split so that each web address in it is a link. */
export function linkAddresses(node: Node): Node[] {
  const { schema } = node.type;
  if (!node.text || node.marks.some(({ type }) => type.name === LINK)) return [node];
  // The pattern has one capture group, so the addresses are at the odd indexes.
  return node.text.split(CAPTURED_ADDRESS).flatMap((text, index) => {
    if (index % 2 === 0) return text === '' ? [] : schema.text(text, node.marks);
    return schema.text(text, schema.mark(LINK, { href: text }).addToSet(node.marks));
  });
}
