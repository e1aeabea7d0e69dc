import {
  convertOutline,
  convertThread,
  createEnex,
  createNote,
  getFailure,
} from '../../../../tests/support/import';
import { convertFile } from '../convertFile';

function createTask(title: string, elements: string) {
  return `<task><title>${title}</title><taskGroupNoteLevelID>g1</taskGroupNoteLevelID>${elements}</task>`;
}

it('makes a thread of each note, and names an untitled one after the file', async () => {
  const enex = createEnex(createNote('R & D', 'One'), createNote('', ''));
  const { threads } = await convertFile('Notebook.enex', Buffer.from(enex));

  expect(threads.map(({ title }) => title)).toEqual(['R & D', 'Notebook']);
});

it.each([
  [
    'an Evernote 10 list',
    '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>Eggs</div></li><li style="--en-checked:false;"><div>Milk</div></li></ul>',
    '',
  ],
  ['en-todo elements', '<div><en-todo checked="true"/>Eggs<br/><en-todo/>Milk</div>', ''],
  [
    'tasks',
    '<div style="--en-task-group:true; --en-id:g1;"><div>Content not supported</div></div>',
    createTask('Milk', '<taskStatus>open</taskStatus><sortWeight>M</sortWeight>') +
      createTask('Eggs', '<taskStatus>completed</taskStatus><sortWeight>B</sortWeight>'),
  ],
])('reads a checklist with its states from %s', async (_, body, tasks) => {
  expect(await convertOutline('a.enex', createEnex(createNote('List', body, tasks)))).toEqual([
    { kind: 'checklist', text: 'Eggs', depth: 0, checked: true },
    { kind: 'checklist', text: 'Milk', depth: 0, checked: false },
  ]);
});

it("keeps a task's due date as the day in its own time zone", async () => {
  const task = createTask(
    'Pay',
    '<dueDate>20240721T035959Z</dueDate><timeZone>America/New_York</timeZone>',
  );

  expect(await convertOutline('a.enex', createEnex(createNote('List', '', task)))).toMatchObject([
    { text: 'Pay (due 2024-07-20)' },
  ]);
});

it('reports media, encrypted sections and tags, and shows no ciphertext', async () => {
  const body =
    '<en-media type="image/png"/><en-media type="application/pdf"/><en-crypt>RU5DMA==</en-crypt>';
  const { blocks, warnings } = await convertThread(
    'a.enex',
    createEnex(createNote('Secret', body, '<tag>home</tag>')),
  );

  expect(blocks).toEqual([]);
  expect(warnings).toEqual([
    'Left out: 1 image',
    'Left out: 1 attachment',
    'Left out: 1 encrypted section',
    'Left out: 1 tag',
  ]);
});

it('does not expand entities that the file declares', async () => {
  const doctype = '<!DOCTYPE en-export [<!ENTITY name "expanded">]>';
  const enex = `${doctype}<en-export>${createNote('&name;', 'Text')}</en-export>`;

  expect((await convertThread('a.enex', enex)).title).toBe('&name;');
});

it('refuses a truncated export', async () => {
  const enex = createEnex(createNote('One', 'Text'), createNote('Two', 'Text'));

  expect(await getFailure('a.enex', enex.slice(0, -40))).toEqual({ cause: 'corrupt' });
});

it('refuses more than 500 notes', async () => {
  const enex = createEnex(createNote('Note', 'Text').repeat(501));

  expect(await getFailure('a.enex', enex)).toEqual({ cause: 'tooManyThreads', limit: 500 });
});

it('ends a clipped note with a link to its source', async () => {
  const url = 'https://example.com/bread';
  const attributes = `<note-attributes><source-url>${url}</source-url></note-attributes>`;

  const { blocks } = await convertThread('a.enex', createEnex(createNote('A', 'Text', attributes)));

  expect(blocks.at(-1)?.content).toEqual([{ text: url, href: url }]);
});
