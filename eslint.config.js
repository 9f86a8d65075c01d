import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const APP = ['frontend/**/*.{js,ts,tsx}', 'dev/app/**/*.{js,ts,tsx}'];

const NO_STAND_INS = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Product source works with dev/, test/ and bench/ deleted.',
};
const NO_DATA = { regex: '/data/', message: 'Screens and components reach data through a hook.' };
const NO_PHONE_LIBRARIES = {
  regex:
    '^(expo-(secure-store|file-system|image-picker|image-manipulator|location|notifications|print|sharing|clipboard)|react-native-maps|@react-native-async-storage)',
  message: 'Phone libraries belong in device/.',
};

function layer(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_STAND_INS, ...patterns] }] },
  };
}

const SERVER_BASE = ['common', 'database', 'delivery', 'http', 'jobs', 'operator'];
const serverFeatures = readdirSync(new URL('backend/src', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !SERVER_BASE.includes(entry.name))
  .map((entry) => entry.name);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '**/expo-env.d.ts']),
  typescript.configs.recommended,
  {
    files: APP,
    extends: [expo],
    // The type checker finds the same faults without parsing every dependency.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'frontend/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['{frontend,dev/app}/*.js', 'test/phone/**', 'frontend/**/*.test.{ts,tsx}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layer(
    ['domain/src/**'],
    [
      {
        regex: '^(node:|react|expo|@nestjs|typeorm|axios)|(backend|frontend)/',
        message: 'The domain does no I/O and knows neither side.',
      },
    ],
  ),
  layer(['backend/src/**'], []),
  serverFeatures.map((feature) =>
    layer(
      [`backend/src/${feature}/**`],
      [
        {
          regex: `^(\\.\\./)+(${serverFeatures.filter((other) => other !== feature).join('|')})/(?!.*\\.(module|service)\\.ts$)`,
          message: "Reach another feature through its module's exported service.",
        },
      ],
    ),
  ),
  layer(['frontend/src/**'], [NO_PHONE_LIBRARIES]),
  layer(['frontend/src/device/**'], []),
  layer(['frontend/src/{app,components}/**'], [NO_PHONE_LIBRARIES, NO_DATA]),
  {
    files: ['frontend/src/**'],
    ignores: ['frontend/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours live in theme/.' },
        { selector: 'JSXText[value=/[가-힣]|[A-Za-z]{4}/]', message: 'Words live in i18n/.' },
      ],
    },
  },
);
