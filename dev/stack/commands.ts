import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { addCleanup } from './script';

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts a process in the repository root. It gets one SIGINT when the script ends. */
export function startCommand(
  command: string,
  commandArguments: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  const searchPath = [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH];
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, PATH: searchPath.join(path.delimiter), ...options.env },
  });
  addCleanup(async () => {
    if (hasExited(child)) return;
    child.kill('SIGINT');
    await once(child, 'exit');
  });
  return child;
}

/** Runs a process to its end, and rejects unless its exit code is 0. */
export async function runCommand(...parameters: Parameters<typeof startCommand>): Promise<void> {
  const child = startCommand(...parameters);
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode ?? signal}.`);
  }
}

/** Builds the editor page and the functions, which the app and the emulators load. */
export async function buildSources(): Promise<void> {
  await runCommand('npm', ['run', '--silent', 'build:editor']);
  await runCommand('tsx', ['functions/build.ts']);
}
