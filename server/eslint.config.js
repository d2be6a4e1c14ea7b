import eslint from '@eslint/js';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist']},
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['src/**/*.ts', 'migrations/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/**', '**/test/**', '**/bench/**']},
      ],
    },
  },
);
