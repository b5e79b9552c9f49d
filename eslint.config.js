import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/__tests__/**', '**/tests/**', '**/*.test.*', 'e2e/**'];
const onPhones = ['mobile/src/**', 'packages/core/src/**'];
const missingFromHermes = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'];

function banImports(files, group, message) {
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'backend/src/generated', 'mobile/ios', 'mobile/android', '**/test-results']),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo] },
  typescript.configs.recommended,
  { ignores: onPhones, languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**'],
    rules: {
      // The type checker proves imports, and these rules would parse every dependency again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Metro finds assets and lazily evaluated screens through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] } },
  {
    files: onPhones,
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has none. Use expo-crypto.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'A phone shows text only inside a Text.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingFromHermes.map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use confirm or toast.' },
      ],
    },
  },
  banImports(['packages/core/src/**'], ['node:*', 'react', 'react-*', 'expo', 'expo-*'], 'Core runs everywhere.'),
  banImports(
    ['db', 'hooks', 'platform', 'stores', 'components'].map((layer) => `mobile/src/${layer}/**`),
    ['@/screens/*'],
    'Imports point from screens downwards.',
  ),
  banImports(['backend/src/services/**'], ['**/routes/*'], 'Imports point from routes to services.'),
  { files: tests, languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } } },
);
