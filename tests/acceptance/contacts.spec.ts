import { createAccount, expect, goOffline, test } from './support';
import { chooseFile } from './support/files';

const ADDRESS_BOOK = [
  'FN:Maya Chen\nEMAIL:maya.chen@example.org',
  'FN:Tom Okafor\nEMAIL;TYPE=WORK:Tom@Example.com',
  'FN:Inês Santos\nEMAIL:ines+home@example.com',
  "FN:Sam O'Neill\nEMAIL:sam.o'neill@example.com",
  'FN:The plumber\nTEL:+1 555 0100',
]
  .map((properties) => `BEGIN:VCARD\nVERSION:3.0\n${properties}\nEND:VCARD\n`)
  .join('');

test('check 10: a .vcf with five entries reports "4 added, 1 skipped"', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'), { path: '/contacts' });

  await page.getByRole('button', { name: 'Import address book' }).tap();
  await chooseFile(page.getByRole('button', { name: 'Choose a file' }), 'all.vcf', ADDRESS_BOOK);
  await expect(
    page.getByRole('heading', { name: '4 added, 1 skipped', exact: true }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'View contacts' }).tap();

  await test.step('editing an address replaces the contact', async () => {
    await page.getByRole('button', { name: 'Tom Okafor, tom@example.com' }).tap();
    await page.getByRole('button', { name: 'Edit' }).tap();
    await page.getByRole('textbox', { name: 'Email address' }).fill('okafor@example.com');
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('button', { name: /^Tom Okafor/ })).toHaveText(/okafor@example/);
  });

  await test.step('starting a chat invites a contact who has no account', async () => {
    await page.getByRole('button', { name: /^Maya Chen/ }).tap();
    await page.getByRole('button', { name: 'Start a chat' }).tap();
    await expect(page.getByText('Maya Chen isn’t on Sheaf yet')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
  });

  await test.step('the list opens offline after a restart', async () => {
    await goOffline(page);
    await page.reload();
    await expect(page.getByText('4 people')).toBeVisible();
    await expect(page.getByText('Inês Santos')).toBeVisible();
  });
});
