const path = require('node:path');

// These packages ship source or ES modules, which Babel must compile.
const COMPILED =
  '(@?react-native|@?expo|jest-expo|@sentry|@shopify|nativewind|standard-navigation|color|es-hangul|@material)';

function project(platform) {
  // We keep no snapshots. On an empty cache, loading two projects' resolvers at once crashes Babel.
  const { watchPlugins: _watchPlugins, snapshotResolver: _snapshotResolver, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    rootDir: path.dirname(__dirname),
    roots: ['<rootDir>/frontend/src', '<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [babel, { ...options, configFile: path.join(__dirname, 'babel.config.js') }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/native-modules.ts'],
  };
}

module.exports = { testTimeout: 120_000, projects: [project('ios'), project('android')] };
