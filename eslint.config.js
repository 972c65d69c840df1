const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**', 'e2e/queue/**'];
const NODE_FILES = ['e2e/**', 'scripts/**', '**/*.config.js', 'test/resolver.js'];

const BARREL_IMPORTS = ['lucide-react-native', '@expo-google-fonts/montserrat'].map((name) => ({
  name,
  message: 'Import the single icon or font by its path: the barrel adds megabytes to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'e2e/output/', 'api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 350],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    ignores: ['dev/**', ...TEST_FILES, ...NODE_FILES],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: '^\\.{1,2}/(\\.\\./)*(dev|test)/', message: 'App code cannot import it.' },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: NODE_FILES, languageOptions: { globals: globals.node }, rules: { 'no-console': 'off' } },
]);
