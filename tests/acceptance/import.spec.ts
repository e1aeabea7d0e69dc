import { chooseImportFile, IMPORT_REQUESTS } from '../support/import/chooseFile';
import { createEnex, createNote } from '../support/import/enexFiles';
import { createDocx, createParagraph } from '../support/import/officeFiles';
import { createAccount, expect, goOffline, test } from './support';

test('a Word file chosen from the empty Inbox opens as a document', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'));
  await page.getByRole('button', { name: 'Import a file' }).tap();

  await chooseImportFile(page, 'Plan.docx', 'Not an archive');
  await expect(page.getByText('Could not read this file')).toBeVisible();
  await expect(page.getByText(/^The file is damaged/)).toBeVisible();

  await chooseImportFile(
    page,
    'Plan.DOCX',
    createDocx(createParagraph('We open the beta in March.')),
  );
  await expect(
    page.frameLocator('iframe').getByRole('textbox', { name: 'Document text' }),
  ).toHaveText('We open the beta in March.');
});

test('a cancelled import adds nothing, and a retried one adds each note once', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('Alex Rivera'));
  await page.getByRole('button', { name: 'Import a file' }).tap();

  await page.route(IMPORT_REQUESTS, () => {}, { times: 1 });
  await chooseImportFile(page, 'Cancelled.txt', 'Text');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByText('Import cancelled')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(IMPORT_REQUESTS, (route) => route.abort());
  const notes = [
    createNote('Recipes', '<en-media type="image/png"/>'),
    createNote('Trip', 'Lisbon'),
  ];
  await chooseImportFile(page, 'Notebook.enex', createEnex(...notes));
  await expect(page.getByText('The import didn’t finish')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('2 documents are ready')).toBeVisible();
  await expect(page.getByText('1 image')).toBeVisible();
  // A row of the summary is enabled once the Inbox has its thread.
  await expect(page.getByRole('button', { name: 'Recipes', exact: true })).toBeEnabled();

  await goOffline(page);
  await expect(page.getByText('Needs a connection', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Go to Inbox' }).tap();
  await expect(page.getByText('2 documents are ready')).toBeHidden();
  await expect(page.getByText('Recipes', { exact: true })).toHaveCount(1);
  await expect(page.getByText('Cancelled', { exact: true })).toHaveCount(0);
});
