import { captureScreen, createAccount, createThread, sendMessage, test } from './support';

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

test('a rendering error', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'chat', 'Family');
  const page = await openApp(alex, { threadId });
  await page.getByRole('textbox', { name: 'Message' }).waitFor();

  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
  });
  await sendMessage(alex, threadId, 'A message whose time cannot be formatted');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'render-error');
});

test('a thread in Trash', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'tasklist', 'Groceries');
  await alex.call('deleteThread', { threadId });

  const page = await openApp(alex, { threadId });

  await page.getByText('This is in your Trash').waitFor();
  await captureScreen(page, 'thread-in-trash');
});
