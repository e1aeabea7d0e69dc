import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { signIn } from '../client';
import { seedSampleData } from '../seed';
import { TEST_LOGINS } from '../seed/team';
import { MAIL_PAGE_URL, PORTS, WEB_URL } from '../settings';
import { buildSources, runCommand } from '../stack/commands';
import { EMULATOR_LOG_FILE, startEmulators } from '../stack/emulators';
import { startMailCatcher } from '../stack/mailCatcher';
import { DATA_DIRECTORY } from '../stack/paths';
import { checkPrerequisites } from '../stack/prerequisites';
import { addCleanup, runScript } from '../stack/script';
import { EXPO_ENVIRONMENT } from '../stack/web';

const dataDirectory = path.join(DATA_DIRECTORY, 'emulators');

function printSummary(isLanEnabled: boolean): void {
  const phoneDirections = isLanEnabled
    ? 'scan the QR code below. Anyone on this network can read and change the data.'
    : 'restart with "npm run dev -- --lan"';
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`
Sheaf is running. Press Ctrl-C to stop; the data is kept.

  Browser      ${WEB_URL}
  Phone        ${phoneDirections}
  Test logins  ${emails.join(', ')}, or any new address
  Codes        in this terminal, and at ${MAIL_PAGE_URL}
  Server log   ${EMULATOR_LOG_FILE}
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  await checkPrerequisites();
  await buildSources();

  let isSeeding = !existsSync(dataDirectory);
  // This runs after the emulators have exported their data. An incomplete seed is not kept.
  addCleanup(() => {
    if (isSeeding) rmSync(dataDirectory, { recursive: true, force: true });
  });
  await startMailCatcher(({ to, subject }) => {
    if (!isSeeding) console.log(`Mail to ${to}: ${subject}`);
  });
  await startEmulators({ dataDirectory, isLanEnabled: values.lan });
  if (isSeeding) {
    console.log('Creating the test accounts and their threads…');
    await seedSampleData(({ email, displayName }) => signIn(email, displayName));
    isSeeding = false;
  }

  addCleanup(() => console.log('Saving the data and stopping the emulators…'));
  printSummary(values.lan);
  const hostOption = values.lan ? '--lan' : '--localhost';
  await runCommand('expo', ['start', 'dev', hostOption, `--port=${PORTS.web}`], {
    env: EXPO_ENVIRONMENT,
  });
});
