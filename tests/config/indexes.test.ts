import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Firestore } from 'firebase/firestore';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { LOOKUP_FIELDS } from '../../functions/src/common/lookupFields';
import { CONTENT_COLLECTIONS } from '../../src/domain/entities';
import * as queries from '../../src/services/queries';

// The emulator serves any query without an index, so this test is the only check.

type Constraint = { field: string; operator?: string; direction?: string };
type QueryShape = { collection: string; constraints: Constraint[] };

// The SDK does not expose the parts of a query, so its builders return them as data here.
jest.mock('firebase/firestore', () => ({
  collection: (_: unknown, name: string) => name,
  where: (field: string, operator: string) => [{ field, operator }],
  orderBy: (field: string, direction = 'asc') => [{ field, direction }],
  limit: () => [],
  query: (collection: string, ...parts: unknown[][]) => ({ collection, constraints: parts.flat() }),
}));

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const CONTENT_NAMES = [...new Set(Object.values(CONTENT_COLLECTIONS).flat())];
const firestore = {} as Firestore;
const threadId = 'thread';

// The type makes the compiler demand every variant of each query that the module exports.
const CLIENT_QUERIES: Record<keyof typeof queries, unknown[]> = {
  queryInbox: (['threads', 'memberships'] as const).map((name) =>
    queries.queryInbox(firestore, name, 'user'),
  ),
  queryChanges: CONTENT_NAMES.map((collection) =>
    queries.queryChanges(firestore, { kind: 'changes', collection, threadId, since: 0 }),
  ),
  queryPage: (['messages', 'changeLog'] as const).map((collection) =>
    queries.queryPage(firestore, { kind: 'page', collection, threadId, until: 0, limit: 1 }),
  ),
  queryContacts: [queries.queryContacts(firestore, 'user')],
  queryImportJob: [queries.queryImportJob(firestore, 'user', 'job')],
  queryInvitations: [queries.queryInvitations(firestore, threadId)],
  queryPushNotifications: [queries.queryPushNotifications(firestore, 'user', 'token', 0)],
};

/** A field's own override takes precedence over its collection's, which is named "*". */
function hasSingleFieldIndex(collection: string, field: string, mode: string) {
  const overrides = fieldOverrides.filter(({ collectionGroup }) => collectionGroup === collection);
  const override =
    overrides.find(({ fieldPath }) => fieldPath === field) ??
    overrides.find(({ fieldPath }) => fieldPath === '*');
  return override?.indexes.some((index) => Object.values(index).includes(mode)) ?? true;
}

function hasIndex({ collection, constraints }: QueryShape) {
  const modesByField = new Map<string, string>();
  const isEquality = ({ operator }: Constraint) => ['==', 'array-contains'].includes(operator!);
  const sortedConstraints = [
    ...constraints.filter(isEquality),
    ...constraints.filter((constraint) => !isEquality(constraint)),
  ];
  for (const { field, operator, direction } of sortedConstraints) {
    const order = direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
    modesByField.set(field, operator === 'array-contains' ? 'CONTAINS' : order);
  }

  // Firestore merges single-field indexes for a query that has only equality filters.
  if (modesByField.size === 1 || constraints.every(isEquality)) {
    return [...modesByField].every(([field, mode]) => hasSingleFieldIndex(collection, field, mode));
  }
  return indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collection &&
      String(fields.map(({ fieldPath, order }) => [fieldPath, order])) ===
        String([...modesByField]),
  );
}

it.each(Object.entries(CLIENT_QUERIES))('covers every variant of %s', (_, shapes) => {
  expect((shapes as QueryShape[]).filter((shape) => !hasIndex(shape))).toEqual([]);
});

it.each(Object.entries(LOOKUP_FIELDS))("covers the server's lookups in %s", (name, fields) => {
  expect(fields.filter((field) => !hasSingleFieldIndex(name, field, 'ASCENDING'))).toEqual([]);
});

it.each(['threads', ...CONTENT_NAMES])('has no sequential index on %s.updatedAt', (name) => {
  expect(hasSingleFieldIndex(name, 'updatedAt', 'ASCENDING')).toBe(false);
});

it('finds no index for an undeclared query', () => {
  const constraints = [
    { field: 'threadId', operator: '==' },
    { field: 'sentAt', direction: 'asc' },
  ];
  expect(hasIndex({ collection: 'messages', constraints })).toBe(false);
});

it('finds no query outside the queries module', () => {
  const queryImport = /import \{[^}]*\b(where|orderBy)\b[^}]*\} from 'firebase\/firestore'/;
  const files = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => queryImport.test(readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8')));

  expect(files).toEqual([path.join('services', 'queries.ts')]);
});
