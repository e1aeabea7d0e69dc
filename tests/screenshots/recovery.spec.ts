import { captureScreen, createAccount, createThread, test } from './support';

test('full storage, then a store that cannot be read', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'tasklist', 'Groceries');
  const page = await openApp(alex, { threadId });
  const taskInput = page.getByRole('textbox', { name: 'Add a task' });
  await taskInput.waitFor();

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await taskInput.fill('Oat milk');
  await page.getByText('This device is out of storage').last().waitFor();
  await captureScreen(page, 'storage-full');

  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new DOMException('The database is unreadable', 'UnknownError');
    };
  });
  await page.reload();
  await page.getByText('Couldn’t open your data').waitFor();
  await captureScreen(page, 'storage-failure');
});

test('a thread in Trash', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'tasklist', 'Groceries');
  await alex.call('deleteThread', { threadId });

  const page = await openApp(alex, { threadId });

  await page.getByText('This is in your Trash').waitFor();
  await captureScreen(page, 'thread-in-trash');
});
