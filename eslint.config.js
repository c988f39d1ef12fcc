import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/test/**', '**/__mocks__/**', 'e2e/**', 'simulation/**', 'bench/**'];

const throughIndex = {
  regex: '^@organizer/shared/|\\.\\./shared/',
  message: 'Import the shared package through its index.',
};
const notPackage = (name) => ({
  regex: `^@organizer/${name}|\\.\\./${name}/(src|app)`,
  message: 'The API and the app never import each other.',
});
const notFolders = (folders, message) => ({ regex: `(^@/|\\.\\./)(${folders.join('|')})(/|$)`, message });
const restrict = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const mobileRules = [throughIndex, notPackage('api')];
const mobileLayer = (folder, above, ...more) =>
  restrict(
    [`packages/mobile/${folder}/**`],
    [...mobileRules, notFolders(above, 'Layers go app → components → hooks → stores → api → lib.'), ...more],
  );
const dataThroughHooks = notFolders(['stores', 'api'], 'Routes and components reach data through hooks.');

const pureOnly = {
  regex: '^node:|^@organizer/',
  message: 'Shared code is pure: no I/O and no other package.',
};
const sharedLayer = (folder, above) =>
  restrict(
    [`packages/shared/src/${folder}/**`],
    [pureOnly, notFolders(above, 'Layers go parser → groceries, rules → time, text → schemas.')],
  );

const apiRules = [throughIndex, notPackage('mobile')];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'data/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
    },
  },
  {
    files: ['packages/*/{src,app,bin}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [...TESTS, 'packages/mobile/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },

  sharedLayer('parser', ['index']),
  sharedLayer('groceries', ['parser', 'rules']),
  sharedLayer('rules', ['parser', 'groceries']),
  sharedLayer('time', ['parser', 'groceries', 'rules']),
  sharedLayer('schemas', ['parser', 'groceries', 'rules', 'time']),
  sharedLayer('text', ['parser', 'groceries', 'rules', 'time']),

  mobileLayer('app', ['app'], dataThroughHooks),
  mobileLayer('src/components', ['app'], dataThroughHooks),
  mobileLayer('src/hooks', ['app', 'components']),
  mobileLayer('src/stores', ['app', 'components', 'hooks']),
  mobileLayer('src/api', ['app', 'components', 'hooks', 'stores']),
  mobileLayer('src/lib', ['app', 'components', 'hooks', 'stores', 'api']),
  mobileLayer('src/theme', ['app', 'components', 'hooks', 'stores', 'api', 'lib']),

  restrict(['packages/api/src/**'], apiRules),
  restrict(
    ['packages/api/src/**/*.controller.ts'],
    [...apiRules, notFolders(['database', 'generated'], 'Controllers reach the database through a service.')],
  ),
);
