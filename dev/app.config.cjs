const path = require('node:path');
const { getConfig } = require('expo/config');

const root = path.dirname(require.resolve('../package.json'));
const { exp } = getConfig(root, { isPublicConfig: true });

// The app's own config, with its asset paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(exp).replaceAll('"./assets/', '"../assets/'));
