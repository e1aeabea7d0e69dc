import { chooseFile } from '../acceptance/support/files';
import {
  captureScreen,
  createAccount,
  DESKTOP,
  expect,
  goOffline,
  goOnline,
  TABLET,
  test,
} from './support';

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

const GIVEN_NAMES =
  'Amara Ben Chloe Dev Elif Femi Grace Hugo Ines Jonas Kira Liam Maya Noor Omar Priya Quinn Rosa Sam Tom Uma Vik Wen Xavier Yara Zoë';

test('a long contact list', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const entries = GIVEN_NAMES.split(' ').flatMap((givenName, index) =>
    ['Chen', 'Okafor', 'Santos'].map((familyName) => ({
      name: `${givenName} ${familyName}`,
      email: `${familyName}${index}@example.com`,
    })),
  );
  await alex.call('importContacts', { source: 'vcf', entries });

  const page = await openApp(alex, { path: '/contacts' });
  const sectionIndex = page.getByTestId('section-index');
  await sectionIndex.tap();
  await expect(page.getByText('Noor Chen')).toBeInViewport();
  await captureScreen(page, 'contacts-long');

  for (const { viewport } of [TABLET, DESKTOP]) {
    await page.setViewportSize(viewport);
    await captureScreen(page, 'contacts-long');
  }
});

test('contacts', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'), { path: '/contacts' });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await expect(page.getByText('Add the people you work with')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await getButton('Import address book').tap();
  await captureScreen(page, 'contacts-import');
  await chooseFile(getButton('Choose a file'), 'notes.csv', 'Shopping list');
  await captureScreen(page, 'contacts-import-refused');

  const legacyFile = Buffer.from('Name,Email\nZoë Müller,zoe@example.com', 'latin1');
  await chooseFile(getButton('Choose another file'), 'Outlook contacts.CSV', legacyFile);
  await captureScreen(page, 'contacts-import-encoding');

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

  await page.getByRole('textbox', { name: 'Search contacts' }).fill('Zoe');
  await expect(page.getByText('No one matches')).toBeVisible();
  await captureScreen(page, 'contacts-no-matches');
  await page.getByRole('textbox', { name: 'Search contacts' }).clear();

  await goOffline(page);
  await captureScreen(page, 'contacts-offline');
  await getButton('Add a contact').tap();
  await page.getByRole('textbox', { name: 'Email address' }).fill('zoe@example.com');
  await getButton('Save').tap();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await captureScreen(page, 'contacts-form-offline');
  await getButton('Cancel').tap();
  await getButton('Import address book').tap();
  await getButton('Android').tap();
  await captureScreen(page, 'contacts-import-offline');
  await getButton('Back').tap();
  await page.getByRole('textbox', { name: 'Search contacts' }).fill('Zoe');
  await captureScreen(page, 'contacts-offline-no-matches');

  await goOnline(page);
  await page.getByRole('textbox', { name: 'Search contacts' }).clear();
  await getButton(/^Anders/).tap();
  await getButton('Delete').tap();
  await expect(page.getByText('Deleted Anders Lund')).toBeVisible();
  await captureScreen(page, 'contacts-deleted');
});
