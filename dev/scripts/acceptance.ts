import { runScript } from '../stack/script';
import { prepareTestStack, runPlaywright, startTestStack } from '../stack/testStack';

runScript(async () => {
  await prepareTestStack();
  await startTestStack();
  await runPlaywright('acceptance', process.argv.slice(2));
});
