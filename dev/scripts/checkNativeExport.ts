import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../stack/commands';
import { ROOT_DIRECTORY } from '../stack/paths';
import { runScript } from '../stack/script';
import { EXPO_ENVIRONMENT } from '../stack/web';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|benchmarks)\/|node_modules\/hyperformula\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources)
    .map((source: string) => source.replace(ROOT_DIRECTORY, ''));
}

// Exports the production bundles, and checks from their source maps what went into them.
runScript(async () => {
  // The Hermes compiler is published for x64 only.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
  await runCommand('expo', ['export', '--source-maps', ...platformOptions, ...bytecodeOptions], {
    env: EXPO_ENVIRONMENT,
  });

  for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
    if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
      throw new Error(`The source map of the ${platform} bundle does not list App.tsx.`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
    }
    console.log(`The ${platform} bundle has ${sources.length} modules, and none from dev/.`);
  }
});
