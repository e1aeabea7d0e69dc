import { type Document, DomHandler } from 'domhandler';
import { Parser, type ParserOptions } from 'htmlparser2';

import { IMPORT_LIMITS } from '../../../../src/domain/import/limits';
import { assertWithinLimit } from '../refusal';

const MAX_ELEMENT_COUNT = 2_000_000;

/** Refuses while parsing: the parser's time is quadratic in the depth, and readers recurse. */
class BoundedDomHandler extends DomHandler {
  private elementCount = 0;

  override onopentag(name: string, attributes: Record<string, string>): void {
    this.elementCount += 1;
    assertWithinLimit('tooManyElements', this.elementCount, MAX_ELEMENT_COUNT);
    assertWithinLimit('nestingTooDeep', this.tagStack.length, IMPORT_LIMITS.nestingDepth);
    super.onopentag(name, attributes);
  }
}

/** Parses HTML or XML, however malformed. It expands no custom entities and fetches nothing. */
export function parseMarkup(markup: string, options: ParserOptions = {}): Document {
  const handler = new BoundedDomHandler(null, options);
  new Parser(handler, options).end(markup);
  return handler.root;
}
