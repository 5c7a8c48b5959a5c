/**
 * The preset's Babel transformer, with another cache key. Its own key includes the whole Jest configuration,
 * so each project, and a flag such as `--verbose`, would compile React Native again.
 */
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function computeDigest(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

function createTransformer({ platform }) {
  const [modulePath, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  const toolchainDigest = computeDigest([
    platform,
    process.env.NODE_ENV,
    readFileSync(require.resolve('../../babel.config.js')),
    readFileSync(require.resolve('../../package-lock.json')),
  ]);
  return {
    canInstrument: true,
    process: require(modulePath).createTransformer(options).process,
    getCacheKey: (source, sourcePath, { config, instrument }) =>
      computeDigest([toolchainDigest, path.relative(config.rootDir, sourcePath), instrument, source]),
  };
}

module.exports = { createTransformer, SCRIPT_PATTERN };
