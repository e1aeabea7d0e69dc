import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { PORTS } from '../settings';
import { runCommand } from './commands';
import { ROOT_DIRECTORY } from './paths';

/** The development project needs no Expo account, telemetry or download. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Exports the dev entry point for the web, and serves it at `WEB_URL`. */
export async function startWebExport(): Promise<void> {
  await runCommand('expo', ['export', '--platform=web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: EXPO_ENVIRONMENT,
  });
  const serveFile = sirv(path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true });
  await once(createServer(serveFile).listen(PORTS.web, 'localhost'), 'listening');
}
