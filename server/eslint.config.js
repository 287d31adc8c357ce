import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const layerZones = [
  { target: './src', from: ['./dev', './test', './benchmarks'] },
  { target: ['./src/shared', './src/gateways'], from: './src/modules' },
  { target: './src/contract', from: './src', except: ['./contract'] },
];

export default [
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['src/modules/**'],
    // A schema may import another schema, to declare a foreign key.
    ignores: ['**/*.schema.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.\\./.*\\.(schema|repository|routes)\\.js$',
              message: "Call the other module's service.",
            },
          ],
        },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/simulator/public/**'], languageOptions: { globals: globals.browser } },
];
