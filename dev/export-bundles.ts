/** Exports the iOS and Android bundles into dist/, and fails if either is too large, lacks the styles or contains development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { validateStyles } from './bundle-styles';

const OUTPUT_DIRECTORY = 'dist';
/** For bytecode whose debug information is in the source map. Without `--source-maps` it is about 25% larger. */
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|tests)\/|^\/?src\/.*\.test\./;

// Hermes's compiler is not built for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
execFileSync('expo', ['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const mapPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.map'))
  .map((path) => join(OUTPUT_DIRECTORY, path));
if (mapPaths.length !== 2) throw new Error(`Expected 2 source maps, found ${mapPaths.length}`);

for (const mapPath of mapPaths) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?src\/app\.tsx$/.test(source))) {
    throw new Error(`${mapPath} does not list src/app.tsx, so its paths have an unexpected format`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) throw new Error(`${mapPath} contains ${developmentSources.join(', ')}`);
  const bundlePath = mapPath.replace(/\.map$/, '');
  const bundle = readFileSync(bundlePath);
  validateStyles(bundle, bundlePath);
  const byteCount = bundle.length;
  if (hasHermesCompiler && byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} has ${byteCount} bytes, above MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${bundlePath}: ${(byteCount / 1e6).toFixed(2)} MB, with styles, no development code`);
}
