const { readdirSync } = require('node:fs');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'heroui-native',
  'uniwind',
  'tailwind-variants',
  '@lodev09',
  'lucide-react-native',
  'gifted-charts-core',
  '@shopify/flash-list',
  'standard-navigation',
  'country-to-currency',
  'p-limit',
  'yocto-queue',
  'uuid',
];

const SOURCE = '\\.[jt]sx?$';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const compile = ['<rootDir>/test/compile.cjs', preset.transform[SOURCE][1]];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [SOURCE]: compile, '\\.mjs$': compile },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/no-styles.js', '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    // Each file stands in for the native modules of one area.
    setupFilesAfterEnv: readdirSync(`${__dirname}/test/mocks`).map((file) => `<rootDir>/test/mocks/${file}`),
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // Each file leaves a whole app as garbage. A worker that grows to 2 GB takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '1GB',
};
