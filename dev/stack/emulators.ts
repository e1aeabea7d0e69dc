import type { ChildProcess } from 'node:child_process';
import { existsSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import firebaseConfig from '../../firebase.json';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS, PROJECT_ID } from '../settings';
import { hasExited, startCommand } from './commands';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 5 * 60_000;
const POLL_INTERVAL_MS = 250;
const LAN_CONFIG_FILE = 'firebase.lan.json';

export const EMULATOR_LOG_FILE = path.join(DATA_DIRECTORY, 'emulators.log');

export interface EmulatorOptions {
  /** Keeps the data between runs. Without it the emulators start empty. */
  dataDirectory?: string;
  /** Listens on every network interface. The emulators have no access control. */
  isLanEnabled?: boolean;
}

function writeDotenvFile(file: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(path.join(ROOT_DIRECTORY, file), lines.join(''));
}

/** The CLI has no option for the hosts, and resolves paths from its configuration file. */
function writeLanConfig(): string {
  const replaceHost = (key: string, value: unknown): unknown =>
    key === 'host' ? '0.0.0.0' : value;
  writeFileSync(
    path.join(ROOT_DIRECTORY, LAN_CONFIG_FILE),
    JSON.stringify(firebaseConfig, replaceHost),
  );
  return LAN_CONFIG_FILE;
}

function getCliArguments({ dataDirectory, isLanEnabled }: EmulatorOptions): string[] {
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    ...(isLanEnabled ? [`--config=${writeLanConfig()}`] : []),
    ...(dataDirectory ? [`--export-on-exit=${dataDirectory}`] : []),
    ...(dataDirectory && existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : []),
  ];
}

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const log = readFileSync(EMULATOR_LOG_FILE, 'utf8');
    if (hasExited(cli) || log.includes('Failed to load function definition')) {
      const cause = log.match(/(Error: |Failed to load).*/)?.[0] ?? 'The Firebase CLI exited.';
      throw new Error(`The emulators did not start. ${cause} See ${EMULATOR_LOG_FILE}`);
    }
    if (log.includes('All emulators ready')) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The emulators took over ${START_TIMEOUT_MS} ms. See ${EMULATOR_LOG_FILE}`);
}

export async function startEmulators(options: EmulatorOptions = {}): Promise<void> {
  // A missing parameter blocks on a prompt, and a missing secret is requested from Secret Manager.
  writeDotenvFile('functions/.env.local', FUNCTION_PARAMETERS);
  writeDotenvFile('functions/.secret.local', FUNCTION_SECRETS);
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const logDescriptor = openSync(EMULATOR_LOG_FILE, 'w');

  console.log('Starting the Firebase emulators…');
  const cli = startCommand('firebase', getCliArguments(options), {
    // A process group of its own keeps Ctrl-C from the CLI: a second SIGINT aborts its export.
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
  });
  await waitUntilReady(cli);
}
