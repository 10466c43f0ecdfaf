import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const banDirectories = (directories, message) => ({ regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`, message });
const TOOLING = banDirectories(['dev', 'test', 'scripts'], 'Application code must not import development tooling.');
const NATIVE = banDirectories(['native'], 'Only index.ts imports src/native.');
const DEVICE_LIBRARIES = {
  regex: '^(expo$|expo-(?!status-bar$)|@op-engineering/|@react-native-(ml-kit|community)/|react-native-webview)',
  message: 'Only src/native imports a device library. Use an interface from src/services.',
};
const REACT = { regex: '^(react($|-)|@react-navigation/|@tanstack/)', message: 'This layer must run without React.' };
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the barrel triples the module count.',
};
const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'theme', 'queries'];

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [TOOLING, ICON_BARREL, ...patterns] }] },
});
const restrictLayer = (directory, bannedDirectories, ...patterns) =>
  restrictImports(
    [`src/${directory}/**`],
    NATIVE,
    DEVICE_LIBRARIES,
    banDirectories(bannedDirectories, `src/${directory} must not import this layer. See docs/architecture.md.`),
    ...patterns,
  );

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/', 'screenshots/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks Intl.PluralRules.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks Intl.RelativeTimeFormat.' },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'window', 'document', 'Buffer'],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/native/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the current time from the Clock service or take it as a parameter.',
        },
      ],
    },
  },
  restrictImports(['index.ts']),
  restrictImports(['src/**'], NATIVE, DEVICE_LIBRARIES),
  restrictImports(['src/native/**'], banDirectories(['screens', 'queries'], 'An adapter must not import screens.')),
  restrictLayer('domain', [...UI_DIRECTORIES, 'actions', 'database', 'services'], REACT),
  restrictLayer('database', [...UI_DIRECTORIES, 'actions'], REACT),
  restrictLayer('services', [...UI_DIRECTORIES, 'actions']),
  restrictLayer('actions', UI_DIRECTORIES, REACT),
  restrictLayer('queries', ['screens', 'components']),
  restrictLayer('components', ['screens', 'database']),
  restrictLayer('screens', ['database']),
  {
    files: [...TEST_FILES, '**/*.{js,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
  },
);
