import { planContactImport } from './planContactImport';

const ANN = { name: 'Ann', email: 'ann@example.com' };

it('counts each entry once, as added, skipped or merged', () => {
  const entries = [ANN, { name: 'No address', email: null }, { ...ANN, name: 'Annie' }];

  expect(planContactImport(entries, [])).toEqual({
    addedCount: 1,
    skippedCount: 1,
    mergedCount: 1,
    addedContacts: [ANN],
    updatedContacts: [],
  });
});

it('merges with an existing contact without regard to case, and keeps its name', () => {
  const plan = planContactImport([ANN], [{ name: 'Mum', email: 'Ann@Example.com' }]);

  expect(plan).toMatchObject({ mergedCount: 1, addedContacts: [], updatedContacts: [] });
});

it('names an existing contact that had no name', () => {
  const plan = planContactImport([ANN], [{ id: 'a', name: '', email: ANN.email }]);

  expect(plan.updatedContacts).toEqual([{ id: 'a', ...ANN }]);
});

it('takes the name of a later duplicate if the first entry has none', () => {
  expect(planContactImport([{ ...ANN, name: '' }, ANN], []).addedContacts).toEqual([ANN]);
});
