const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.dirname(require.resolve('../package.json'));
const config = getDefaultConfig(path.join(root, 'dev'));

config.watchFolders = [root];
config.resolver.nodeModulesPaths = [path.join(root, 'node_modules')];

module.exports = withNativeWind(config, {
  input: path.join(root, 'global.css'),
  configPath: path.join(root, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
