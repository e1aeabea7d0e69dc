import { buildSources, runCommand } from './commands';
import { startEmulators } from './emulators';
import { startMailCatcher } from './mailCatcher';
import { checkPrerequisites, getChromiumPath } from './prerequisites';
import { startWebExport } from './web';

export async function prepareTestStack(): Promise<void> {
  await checkPrerequisites();
  getChromiumPath();
  await buildSources();
}

/** Starts empty emulators, the SMTP catcher and a static web export of the dev entry point. */
export async function startTestStack(): Promise<void> {
  await Promise.all([startMailCatcher(), startEmulators(), startWebExport()]);
}

export function runPlaywright(project: string, extraArguments: string[] = []): Promise<void> {
  return runCommand('playwright', ['test', `--project=${project}`, ...extraArguments]);
}
