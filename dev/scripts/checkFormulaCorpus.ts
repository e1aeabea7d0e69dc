import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../stack/paths';
import { runScript } from '../stack/script';

const MIN_SCORES = { passPercent: 98, meanFunctionPassPercent: 97, functionCount: 460 };

// Runs the score.mjs of the directory given as the argument, and checks the engine's targets.
runScript(async () => {
  const [directory] = process.argv.slice(2);
  if (!directory) throw new Error('Usage: checkFormulaCorpus.ts CORPUS_DIRECTORY');
  const output = execFileSync('node', [path.resolve(directory, 'score.mjs')], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  const summary = output.trim().split('\n').at(-1) ?? '';
  console.log(summary);

  const scores = JSON.parse(summary) as Record<string, unknown>;
  for (const [name, minimum] of Object.entries(MIN_SCORES)) {
    if (!(Number(scores[name]) >= minimum)) {
      throw new Error(`${name} is ${scores[name]}, below the minimum of ${minimum}.`);
    }
  }
});
