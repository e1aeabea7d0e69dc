import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundlePage } from './bundlePage';

async function writePageModule(): Promise<void> {
  const source = `export const EDITOR_PAGE_HTML: string = ${JSON.stringify(await bundlePage())};\n`;
  await writeFile(path.join(__dirname, 'pageHtml.generated.ts'), source);
}

void writePageModule();
