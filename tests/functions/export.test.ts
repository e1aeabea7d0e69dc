import { createAccount, createTeam, listDocuments, submitOperations } from './support';

import { FUNCTIONS_URL } from '../../dev/settings';
import { readPdfPages } from '../support/export/readPdf';
import { toBlockFields } from '../support/export/threadContent';

let team: Awaited<ReturnType<typeof createTeam>>;

beforeEach(async () => {
  team = await createTeam('document');
  await submitOperations(team.owner, team.threadId, [
    { type: 'saveBlock', id: 'kept', fields: toBlockFields({ text: 'Open the beta' }, 1) },
    { type: 'saveBlock', id: 'deleted', fields: toBlockFields({ text: 'Old draft' }, 2) },
    { type: 'deleteEntity', collection: 'blocks', id: 'deleted' },
  ]);
});

function postExport(idToken: string, fields = {}) {
  return fetch(`${FUNCTIONS_URL}/exportThread`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ threadId: team.threadId, format: 'pdf', locale: 'en-US', ...fields }),
  });
}

it('gives a commenter the current content, and records a finished job', async () => {
  const response = await postExport(team.commenter.idToken);

  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  expect(readPdfPages(new Uint8Array(await response.arrayBuffer()))).toEqual([
    'Spring launch\nOpen the beta\nSpring launch 1 of 1',
  ]);
  expect(await listDocuments('exportJobs', 'userId', team.commenter.userId)).toMatchObject([
    { threadId: team.threadId, format: 'pdf', state: 'done', error: null },
  ]);
});

it('refuses a request without a valid ID token', async () => {
  expect((await postExport('invalid')).status).toBe(401);
});

it('refuses someone who is not a member', async () => {
  const response = await postExport((await createAccount('Sam Lee')).idToken);

  expect(response.status).toBe(403);
  expect(await response.json()).toMatchObject({ error: { details: 'noAccess' } });
});

it.each([{ format: 'xlsx' }, { locale: 'not a locale' }, { threadId: 'a/b' }])(
  'refuses %j',
  async (fields) => {
    expect((await postExport(team.owner.idToken, fields)).status).toBe(400);
  },
);

it('records why a job failed', async () => {
  const { editor, threadId } = team;
  await submitOperations(editor, threadId, [
    { type: 'saveSheet', id: 'large', fields: { name: 'Large', order: 1 } },
    { type: 'saveCell', id: 'large-Z5000', fields: { raw: '1' } },
    { type: 'saveBlock', id: 'embed', fields: { kind: 'sheetEmbed', order: 3, sheetId: 'large' } },
  ]);

  const response = await postExport(editor.idToken);

  expect(await response.json()).toMatchObject({ error: { details: 'tooManyCells' } });
  expect(await listDocuments('exportJobs', 'userId', editor.userId)).toMatchObject([
    { state: 'failed', error: 'tooManyCells' },
  ]);
});

it('refuses a removed member', async () => {
  await team.owner.call('removeMember', { threadId: team.threadId, userId: team.editor.userId });

  expect((await postExport(team.editor.idToken)).status).toBe(403);
});

it('refuses the owner while the thread is in Trash', async () => {
  await team.owner.call('deleteThread', { threadId: team.threadId });

  expect((await postExport(team.owner.idToken)).status).toBe(403);
});
