const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

const NO_DEV_IMPORTS = {
  regex: '(^|/)(dev|test|scripts)/',
  message: 'The release must build without dev tooling.',
};
const NO_PLATFORM_IMPORTS = { regex: '^@?(react|expo)', message: 'core/ is pure TypeScript.' };

/** Imports run one way: screens → components, hooks → store → services → core. */
function forbidLayers(...layers) {
  return {
    regex: `^(@|\\.\\.(/\\.\\.)*)/(${layers.join('|')})/`,
    message: 'A layer imports only the layers below it.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, ...patterns] }] },
  };
}

const UI_LAYERS = ['screens', 'components', 'hooks', 'providers'];

module.exports = defineConfig([
  globalIgnores(['build/', '**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // Several libraries export the same value as their default and by name.
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'app/**']),
  restrictImports(['app/{components,hooks}/**'], forbidLayers('screens')),
  restrictImports(['app/store/**'], forbidLayers(...UI_LAYERS)),
  restrictImports(['app/services/**'], forbidLayers(...UI_LAYERS, 'store')),
  restrictImports(['app/core/**'], forbidLayers(...UI_LAYERS, 'store', 'services'), NO_PLATFORM_IMPORTS),
  {
    files: ['index.ts', 'app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'process',
        ...['Buffer', 'WebAssembly'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        {
          property: 'localeCompare',
          message: 'It builds a collator on every call on Android. Reuse an Intl.Collator.',
        },
      ],
    },
  },
  {
    files: ['app/**'],
    ignores: ['app/constants/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in app/constants/colors.ts.',
        },
      ],
    },
  },
]);
