import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

// Only this directory is deployed, so the code shared with the app is bundled with the packages
// that it imports. In CommonJS output, a module behind `await import()` and the packages that it
// requires are loaded on first use.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
