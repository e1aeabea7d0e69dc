import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { PORTS } from '../settings';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, command))
    .find((file) => existsSync(file));
}

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

/** Throws a one-line error for the first missing program or busy port. */
export async function checkPrerequisites(): Promise<void> {
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
  // macOS has a `java` stub that fails when no JDK is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs a JDK, such as version 21.');
  }
  for (const [service, port] of Object.entries(PORTS)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${service}) is in use. Is "npm run dev" already running?`);
    }
  }
}
