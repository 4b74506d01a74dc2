import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const STAND_INS = {
  group: ['**/dev', '**/dev/**', '**/test', '**/test/**'],
  message: 'Production code does not import dev/ or test/.',
};
const NATIVE = { group: ['**/native/**'], message: 'Only entry points import src/native.' };
const SCREENS = { group: ['**/screens/**'], message: 'Only the navigator imports screens.' };
const FEATURES = {
  regex: '^\\.\\./(?!(api|services)(/|$))',
  message: 'api and services import no feature.',
};
const FEATURES_FROM_COMMON = {
  regex: '/(attachments|auth|car|credits|huddles|live|settings|transcript|voice|whiteboard)/',
  message: 'common imports no feature.',
};
const APPS = {
  group: ['@quintet/mobile', '@quintet/mobile/**'],
  message: 'Packages import no app.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/*.generated.ts', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['server/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['**/test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  // Playwright names its fixture callback `use`, and requires a destructured first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports(['apps/web/src/**', 'apps/mobile/index.js'], [STAND_INS]),
  restrictImports(['apps/mobile/src/**'], [STAND_INS, NATIVE, SCREENS]),
  restrictImports(['apps/mobile/src/navigation/**'], [STAND_INS, NATIVE]),
  restrictImports(['apps/mobile/src/{api,services}/**'], [STAND_INS, FEATURES]),
  restrictImports(
    ['apps/mobile/src/common/**'],
    [STAND_INS, NATIVE, SCREENS, FEATURES_FROM_COMMON]
  ),
  restrictImports(['packages/*/src/**'], [STAND_INS, APPS])
);
