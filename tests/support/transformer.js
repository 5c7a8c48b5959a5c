/** Compiles with the preset's Babel transformer what needs its plugins, and the rest with the much faster esbuild. */
const { transformSync } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** React Native and Expo use Flow, codegen and inlined variables. */
const BABEL_PATH_PATTERN =
  /\/node_modules\/(react-native(-reanimated|-worklets|-maps)?\/|@react-native|@?expo)/;
/** Babel hoists mocks, compiles worklets and inlines the platform. */
const BABEL_SOURCE_PATTERN = /jest\.mock\(|'react-native-reanimated'|EXPO_OS/;

function computeDigest(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

function compileWithEsbuild(source, sourcePath) {
  return transformSync(source, {
    sourcefile: sourcePath,
    sourcemap: true,
    format: 'cjs',
    loader: sourcePath.endsWith('.js') ? 'jsx' : 'default',
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
  });
}

function createTransformer({ platform }) {
  const [modulePath, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  // As in the phone's bundle, Babel keeps the syntax that Hermes supports.
  const caller = { ...options.caller, engine: 'hermes' };
  const compileWithBabel = require(modulePath).createTransformer({ ...options, caller }).process;
  const toolchainDigest = computeDigest([
    platform,
    process.env.NODE_ENV,
    ...[__filename, '../../babel.config.js', '../../package-lock.json'].map((file) =>
      readFileSync(require.resolve(file)),
    ),
  ]);
  return {
    process: (source, sourcePath, transformOptions) =>
      BABEL_PATH_PATTERN.test(sourcePath) || BABEL_SOURCE_PATTERN.test(source)
        ? compileWithBabel(source, sourcePath, transformOptions)
        : compileWithEsbuild(source, sourcePath),
    // Babel's own key includes the whole Jest configuration, so each project would compile every file again.
    getCacheKey: (source, sourcePath, { instrument }) =>
      computeDigest([toolchainDigest, sourcePath, instrument, source]),
  };
}

module.exports = { createTransformer, SCRIPT_PATTERN };
