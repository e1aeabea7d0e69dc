import path from 'node:path';
import { parseArgs } from 'node:util';

import { textEncodingSchema } from '../src/domain/import/encodings';
import { describeAddressBook, describeError, describeFile } from './conversion/convertPath';

const USAGE = 'Usage: npm run -s convert -- [--contacts] [--encoding LABEL] FILE';

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { contacts: { type: 'boolean' }, encoding: { type: 'string' } },
    allowPositionals: true,
  });
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) return reportFailure(USAGE);

  // npm runs a script in the project's root, wherever the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const encoding = textEncodingSchema.optional().parse(values.encoding);
  const describe = values.contacts ? describeAddressBook : describeFile;
  console.log(JSON.stringify(await describe(filePath, encoding), null, 2));
}

main().catch((error: unknown) => reportFailure(describeError(error)));
