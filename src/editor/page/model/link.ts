import { InputRule, Mark, PasteRule } from '@tiptap/core';

import { isAllowedLink } from '../../../domain/inlineContent';

export const LINK = 'link';

// A web address, without the punctuation that ends its sentence.
const ADDRESS = String.raw`https?:\/\/\S*[^\s.,;:!?)"'”’]`;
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

  addPasteRules() {
    return [
      new PasteRule({
        find: new RegExp(ADDRESS, 'gi'),
        handler: ({ state, range: { from, to }, match: [href] }) => {
          if (state.doc.rangeHasMark(from, to, this.type)) return;
          state.tr.addMark(from, to, this.type.create({ href }));
        },
      }),
    ];
  },
});
