import { runInNewContext } from 'node:vm';

import escapeHtml from 'escape-html';
import { Marked } from 'marked';

import type { Converter } from '../conversion';
import { convertDom } from '../html/convertDom';
import { isHtmlTagName } from '../html/elements';
import { parseMarkup } from '../html/parseMarkup';
import { readText } from '../readText';
import { ImportRefusal } from '../refusal';

const FRONT_MATTER =
  /^\s{0,100}---[ \t]*\n(?=[\w"'-]+:)[^]{0,20000}?\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const BASE_TIMEOUT_MS = 5_000;
const TIMEOUT_MS_PER_CHARACTER = 0.004;
const TAG = /<\/?([a-z][\w-]*)[^<>]*>/gi;

const marked = new Marked({
  renderer: {
    // People write placeholders such as <name>, which an HTML parser would drop as unknown tags.
    html: ({ text }) =>
      /<(?:svg|math|script|style)\b/i.test(text)
        ? text
        : text.replace(TAG, (tag, name: string) => (isHtmlTagName(name) ? tag : escapeHtml(tag))),
  },
  tokenizer: {
    // Marked has no footnotes, and would drop "[^1]: Ibid." as an unused link definition.
    // Returning false selects its own tokenizer.
    def: (source) => (source.startsWith('[^') ? undefined : false),
  },
});

/** Some punctuation takes Marked quadratic time, and deep nesting overflows its stack. */
function renderMarkdown(markdown: string): string {
  const render = (): string => marked.parse(markdown, { async: false });
  const timeout = Math.ceil(BASE_TIMEOUT_MS + markdown.length * TIMEOUT_MS_PER_CHARACTER);
  try {
    // The context isolates nothing; it is the one way to interrupt synchronous code.
    return runInNewContext('render()', { render }, { timeout });
  } catch (error) {
    throw new ImportRefusal({ cause: 'tooComplex' }, { cause: error });
  }
}

export const convertMarkdown: Converter = async (bytes, context) => {
  const text = readText(bytes, context);
  const markdown = text.replace(FRONT_MATTER, '');
  if (markdown.length < text.length) context.addWarning('frontMatter');
  return [convertDom(parseMarkup(renderMarkdown(markdown)), context)];
};
