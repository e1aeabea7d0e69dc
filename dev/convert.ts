import path from 'node:path';
import { parseArgs } from 'node:util';

import { i18n } from '../src/locales';
import { describeAddressBook, describeError, describeFile } from './conversion/describeFile';

const USAGE = 'Usage: npm run -s convert -- [--contacts] FILE';

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { contacts: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) return reportFailure(USAGE);

  // npm runs a script in the project's root, wherever the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const description = await (values.contacts ? describeAddressBook : describeFile)(filePath);
  if (description) return console.log(JSON.stringify(description, null, 2));
  reportFailure(
    `${i18n.t('import:failureTitle')}\nIt is neither a vCard nor a CSV file with an email column.`,
  );
}

main().catch((error: unknown) => reportFailure(describeError(error)));
