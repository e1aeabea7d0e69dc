import { createHash } from 'node:crypto';
import path from 'node:path';

import { build } from 'esbuild';

async function bundleFile(filePath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [filePath],
    bundle: true,
    minify: true,
    write: false,
    // prosemirror-model reads a stack trace as it loads, for which V8 parses every enclosing function
    // again. An IIFE around the bundle would be one.
    format: 'esm',
    target: ['safari16.4', 'chrome100'],
    loader: { '.woff2': 'dataurl' },
    legalComments: 'eof',
  });
  return outputFiles.map((file) => file.text).join('');
}

function createSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // ProseMirror positions and measures with inline styles.
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** One self-contained HTML document that runs the script at `entryPath` and nothing else. */
export async function bundlePage(
  entryPath: string = path.join(__dirname, 'page/index.ts'),
): Promise<string> {
  const [script, style] = await Promise.all([
    bundleFile(entryPath),
    bundleFile(path.join(__dirname, 'page/page.css')),
  ]);
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${style}</style>
</head>
<body><script type="module">${script}</script></body>
</html>`;
}
