const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');
const { copyPdfReader } = require('./pdf-reader-files.cjs');

copyPdfReader();

const config = getDefaultConfig(__dirname);
// Settings are compiled into the code, and Metro's cache would not notice a changed one.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/theme/global.css',
  dtsFile: './src/uniwind-env.d.ts',
});
