const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const layerZones = [
  { target: ['./src', './index.js'], from: ['./dev', './e2e', './test'] },
  { target: './src', from: './server', except: ['./src/contract'] },
  { target: ['./src/components', './src/hooks', './src/lib'], from: './src/screens' },
  { target: './src/lib', from: ['./src/components', './src/hooks'] },
];

const kitOnlyImports = {
  name: 'react-native',
  importNames: ['Pressable', 'Text', 'TextInput', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use the kit, which sets the font, the accessibility role and the target size.',
};

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'android/', 'ios/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/ui/**'],
    rules: {
      'no-restricted-imports': ['error', kitOnlyImports],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·', '/', '+', '%'] }],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**', '**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
