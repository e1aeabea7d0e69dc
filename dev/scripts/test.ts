import { runCommand } from '../stack/commands';
import { runScript } from '../stack/script';
import { prepareTestStack, runPlaywright, startTestStack } from '../stack/testStack';

function runJest(projects: string[], extraArguments: string[] = []): Promise<void> {
  return runCommand('jest', [...extraArguments, '--selectProjects', ...projects]);
}

runScript(async () => {
  await prepareTestStack();
  await runJest(['node', 'ios', 'android']);
  await startTestStack();
  // The Functions emulator starts a process for each concurrent request. The native flows leave
  // a gRPC stream that the Firestore emulator never closes, which would keep Jest running.
  await runJest(
    ['emulator', 'ios-emulator', 'android-emulator'],
    ['--maxWorkers=1', '--forceExit'],
  );
  await runPlaywright('acceptance');
});
