const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**', 'e2e/queue/**'];
const NODE_FILES = ['e2e/**', 'scripts/**', '**/*.config.js', 'test/resolver.js'];

const BARREL_IMPORTS = ['lucide-react-native', '@expo-google-fonts/montserrat'].map((name) => ({
  name,
  message: 'Import the single icon or font by its path: the barrel adds megabytes to the bundle.',
}));

// Code that works in Chromium and Jest, and fails on a phone.
const DEVICE_RESTRICTIONS = Object.entries({
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]':
    "Hermes's Intl has only Collator, DateTimeFormat and NumberFormat.",
  'MemberExpression[property.name=/^(formatToParts|formatRange|toSorted)$/]':
    'Hermes does not implement this method fully on both platforms.',
  'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name=/^length$|Count$/]':
    'A count of 0 renders as text outside a Text element. Compare it with 0.',
  'Property[key.name="fontWeight"][value.value!="normal"]':
    'Android replaces a bundled font that has a fontWeight. Use a family from `fonts`.',
}).map(([selector, message]) => ({ selector, message }));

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
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', '__DEV__'],
      'no-restricted-syntax': ['error', ...DEVICE_RESTRICTIONS],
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
