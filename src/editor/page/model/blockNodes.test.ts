import fc from 'fast-check';

import { createEditorBlocks, type BlockDraft } from '../../../../tests/support/editor/blocks';
import { createPageModel } from '../../../../tests/support/editor/pageModel';
import { serializeRuns } from '../../../domain/inlineContent';
import { LIMITS } from '../../../domain/limits';

const mark = fc.constant(true as const);
const runArbitrary = fc.record(
  {
    text: fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', ' a\n\nb ', '<b>&amp;', '\t'),
    ),
    bold: mark,
    italic: mark,
    underline: mark,
    strike: mark,
    code: mark,
    href: fc.constantFrom(
      'https://example.com/?a=1&b="2"',
      'mailto:a@example.com',
      'sheaf://thread/1',
    ),
  },
  { requiredKeys: ['text'] },
);

const draftArbitrary: fc.Arbitrary<BlockDraft> = fc.oneof(
  fc.record({ kind: fc.constant('sheetEmbed' as const), sheetId: fc.constant('sheet1') }),
  fc.record({
    kind: fc.constantFrom(...(['paragraph', 'heading', 'list', 'checklist'] as const)),
    content: fc.array(runArbitrary, { maxLength: 5 }).map(serializeRuns),
    level: fc.constantFrom(...([1, 2, 3] as const)),
    depth: fc.integer({ min: 0, max: LIMITS.listDepth }),
    ordered: fc.boolean(),
    checked: fc.boolean(),
  }),
);

it('keeps every field of every block on the round trip through the editor model', () => {
  fc.assert(
    fc.property(fc.array(draftArbitrary, { minLength: 1 }), (drafts) => {
      const blocks = createEditorBlocks(drafts);
      const page = createPageModel([...blocks].reverse());

      page.getState().doc.check();
      expect(page.listBlocks()).toEqual(
        blocks.map(({ order, contentVersion, ...fields }) => fields),
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});

it('drops a link with a scheme that is not allowed and keeps its text', () => {
  const content = JSON.stringify([{ text: 'Click', href: 'javascript:alert(1)' }]);
  const page = createPageModel(createEditorBlocks([{ content }]));

  expect(page.listBlocks()[0]?.content).toBe('[{"text":"Click"}]');
});
