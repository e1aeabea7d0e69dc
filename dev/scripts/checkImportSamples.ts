import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describeAddressBook, describeError, describeFile } from '../conversion/convertPath';
import { assertAddressBook, assertFile } from '../conversion/sampleAssertions';
import { expectationsSchema, type FileExpectation } from '../conversion/sampleExpectations';

// Converts each file that DIRECTORY/expected.json lists, and compares the result with its entry.

async function checkSample(filePath: string, expected: FileExpectation): Promise<void> {
  if (expected.contacts) assertAddressBook(await describeAddressBook(filePath), expected);
  else assertFile(await describeFile(filePath), expected);
}

async function main(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: tsx dev/scripts/checkImportSamples.ts DIRECTORY');
  const json = await readFile(path.join(directory, 'expected.json'), 'utf8');
  const samples = Object.entries(expectationsSchema.parse(JSON.parse(json)).files);

  let failureCount = 0;
  for (const [fileName, expected] of samples) {
    await checkSample(path.join(directory, fileName), expected).catch((error: unknown) => {
      failureCount += 1;
      console.error(`${fileName}: ${describeError(error)}`);
    });
  }
  console.log(`${samples.length - failureCount} of ${samples.length} import samples match.`);
  if (failureCount > 0) process.exitCode = 1;
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
