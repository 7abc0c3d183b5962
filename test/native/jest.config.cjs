const path = require('node:path');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SOURCE_FILE_PATTERN];
  const babelOptions = {
    presets: [require.resolve('expo/internal/babel-preset')],
    caller: { ...caller, supportsReactCompiler: true },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.spec.ts', `**/*.spec.${platform}.ts`],
    transform: { [SOURCE_FILE_PATTERN]: [transformer, babelOptions] },
    // The listed packages are published with ES modules, JSX, Flow, worklets or fonts.
    transformIgnorePatterns: [
      '/node_modules/(?!@?(expo|react-native)|@gorhom|@react-navigation|standard-navigation|@sentry/react-native|@shopify|pretty-bytes|quick-lru|react-error-boundary|open-dyslexic)',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    resolver: path.join(__dirname, 'support/resolver.cjs'),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [path.join(__dirname, 'support/setup.ts')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './support/start-backend.mjs',
  globalTeardown: './support/stop-backend.mjs',
  // React Native requires modules lazily, so with a cold cache a test includes Babel's time.
  testTimeout: 300_000,
};
