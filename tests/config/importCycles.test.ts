import path from 'node:path';
import { buildSync } from 'esbuild';

type ImportGraph = Record<string, { imports: { path: string }[] }>;

function readImportGraph(): ImportGraph {
  const { metafile } = buildSync({
    absWorkingDir: path.join(__dirname, '../..'),
    entryPoints: ['index.ts'],
    bundle: true,
    packages: 'external',
    external: ['*.ttf', '*.png'],
    metafile: true,
    write: false,
  });
  return metafile.inputs;
}

function listCycles(graph: ImportGraph, entryFile: string) {
  const cycles: string[][] = [];
  const visitedFiles = new Set<string>();
  function visitFile(file: string, ancestors: string[]) {
    if (ancestors.includes(file)) cycles.push(ancestors.slice(ancestors.indexOf(file)));
    if (visitedFiles.has(file)) return;
    visitedFiles.add(file);
    for (const imported of graph[file]?.imports ?? [])
      visitFile(imported.path, [...ancestors, file]);
  }
  visitFile(entryFile, []);
  return cycles;
}

// A cycle can read an uninitialized export, and Metro shows a warning for it on the screen.
it('has no import cycle in the app', () => {
  expect(listCycles(readImportGraph(), 'index.ts')).toEqual([]);
});
