import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describeAddressBook, describeError, describeFile } from '../conversion/convertPath';
import { assertAddressBook, assertFile } from '../conversion/sampleAssertions';
import { expectationsSchema, type FileExpectation } from '../conversion/sampleExpectations';
import { runScript } from '../stack/script';

// Converts each file that DIRECTORY/expected.json lists, and compares the result with its entry.

async function checkSample(filePath: string, expected: FileExpectation): Promise<void> {
  if (expected.contacts) assertAddressBook(await describeAddressBook(filePath), expected);
  else assertFile(await describeFile(filePath), expected);
}

runScript(async () => {
  const [directory] = process.argv.slice(2);
  if (!directory) throw new Error('Usage: checkImportSamples.ts SAMPLE_DIRECTORY');
  const json = await readFile(path.join(directory, 'expected.json'), 'utf8');
  const samples = Object.entries(expectationsSchema.parse(JSON.parse(json)).files);

  let failureCount = 0;
  for (const [fileName, expected] of samples) {
    await checkSample(path.join(directory, fileName), expected).catch((error: unknown) => {
      failureCount += 1;
      console.error(`${fileName}: ${describeError(error)}`);
    });
  }
  const summary = `${samples.length - failureCount} of ${samples.length} import samples match.`;
  if (failureCount > 0) throw new Error(summary);
  console.log(summary);
});
