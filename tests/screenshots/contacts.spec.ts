import { chooseFile } from '../acceptance/support/files';
import { captureScreen, createAccount, expect, goOffline, test } from './support';

const ADDRESS_BOOK = `Name,E-mail Address
Amara Nwosu,amara@northwind.example
Anders Lund,anders.lund@example.com
,billing@studio.example
Émile Roux,emile@example.com
Ines Santos,ines@example.com
Maya Chen,maya@example.com
Maximiliana Featherstonehaugh-Wolfeschlegel,maximiliana.featherstonehaugh@subsidiary.example.com
Tom Okafor,tom@example.com
Tom,TOM@example.com
王芳,wang.fang@example.com
The plumber,`;

test('contacts', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'), { path: '/contacts' });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await expect(page.getByText('Add the people you work with')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await getButton('Import address book').tap();
  await captureScreen(page, 'contacts-import');
  await chooseFile(getButton('Choose a file'), 'notes.csv', 'Shopping list');
  await captureScreen(page, 'contacts-import-refused');

  const heldRoute = new Promise<{ abort(): Promise<void> }>((resolve) =>
    page.route('**/importContacts', resolve, { times: 1 }),
  );
  await chooseFile(getButton('Choose another file'), 'contacts.csv', ADDRESS_BOOK);
  const route = await heldRoute;
  await captureScreen(page, 'contacts-importing');
  await route.abort();
  await expect(getButton('Try again')).toBeVisible();
  await captureScreen(page, 'contacts-import-interrupted');
  await getButton('Try again').tap();
  await expect(getButton('View contacts')).toBeVisible();
  await captureScreen(page, 'contacts-import-done');

  await getButton('View contacts').tap();
  await captureScreen(page, 'contacts-list');
  await getButton(/^Amara/).tap();
  await captureScreen(page, 'contacts-actions');
  await getButton('Edit').tap();
  await page.getByRole('textbox', { name: 'Email address' }).fill('maya@example.com');
  await getButton('Save').tap();
  await captureScreen(page, 'contacts-form');
  await getButton('Cancel').tap();

  await goOffline(page);
  await page.getByRole('textbox', { name: 'Search contacts' }).fill('Zoe');
  await captureScreen(page, 'contacts-offline-no-matches');
});
