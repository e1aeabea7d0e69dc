import type { Converter } from '../conversion';
import { convertDom } from '../html/convertDom';
import { parseMarkup } from '../html/parseMarkup';
import { readText } from '../readText';

export const convertHtml: Converter = async (bytes, context) => [
  convertDom(parseMarkup(readText(bytes, context), { recognizeSelfClosing: true }), context),
];
