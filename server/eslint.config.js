import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

function restrictImports(files, group, message) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '.data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['src/db/**', '**/*.test.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='query']",
          message: 'SQL belongs in src/db.',
        },
      ],
    },
  },
  restrictImports(
    ['src/db/**'],
    ['**/services/**', '**/routes/**', '**/cli/**', 'express'],
    'src/db must not depend on a higher layer.',
  ),
  restrictImports(['src/routes/**'], ['**/db/**'], 'A route reaches src/db through a service.'),
  restrictImports(
    ['src/services/**'],
    ['**/routes/**', '**/cli/**', '**/http/**', 'express'],
    'src/services must not depend on a higher layer.',
  ),
);
