const js = require('@eslint/js')
const { defineConfig, globalIgnores } = require('eslint/config')
const importPlugin = require('eslint-plugin-import')
const jest = require('eslint-plugin-jest')
const react = require('eslint-plugin-react')
const reactHooks = require('eslint-plugin-react-hooks')
const globals = require('globals')
const typescript = require('typescript-eslint')

const TEST_FILES = ['**/__tests__/**/*.{js,ts,tsx}', 'e2e/**/*.{js,ts,tsx}']

const restrictImports = (directory, forbiddenWorkspaces) => ({
  files: [`${directory}/**/*.{ts,tsx}`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['@teledial/dev-*', '**/dev/**'], message: 'Product code must not import from dev/.' },
          {
            group: forbiddenWorkspaces.flatMap((name) => [`@teledial/${name}`, `**/${name}/**`]),
            message: 'Share code through @teledial/domain.',
          },
        ],
      },
    ],
  },
})

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/']),
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-duplicates': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/mobile/**/*.{ts,tsx}', 'e2e/**/*.tsx'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime'], reactHooks.configs.flat.recommended],
    settings: { react: { version: 'detect' } },
    rules: { 'react/prop-types': 'off' },
  },
  restrictImports('backend', ['mobile']),
  restrictImports('mobile', ['backend']),
  restrictImports('packages', ['backend', 'mobile']),
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
)
