const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(/[/\\]server[/\\]\.venv[/\\]/);

module.exports = withNativeWind(config, {
  input: './src/theme/tailwind.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
