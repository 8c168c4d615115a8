const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const LEAVES = ['theme', 'i18n', 'utils', 'domain', 'types'];

/** Which folders each folder may import, besides itself. */
const MAY_IMPORT = {
  'index.ts': ['app', 'services', 'firebase', 'types'],
  app: ['components', 'hooks', 'context', ...LEAVES],
  components: ['hooks', 'context', ...LEAVES],
  hooks: ['context', 'services', ...LEAVES],
  context: ['services', ...LEAVES],
  services: ['firebase', ...LEAVES],
  firebase: ['types'],
  theme: ['types'],
  i18n: ['domain', 'types'],
  utils: ['i18n', 'domain', 'types'],
  domain: ['types'],
  types: [],
  functions: ['i18n', 'utils', 'domain', 'types'],
  scripts: ['functions', 'i18n', 'utils', 'domain', 'types'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: [...Object.keys(MAY_IMPORT), 'dev', 'test']
    .filter((other) => other !== folder && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.canasto/', '**/.expo/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type check covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['{app,components,hooks,context,theme,i18n,utils,domain,types}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(firebase|@react-native-async-storage|@react-native-firebase)',
              message: 'Only services talk to Firebase and storage.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,hooks,context,services,functions,domain,scripts}/**'],
    ignores: ['domain/queries/**', 'services/store.ts', 'functions/src/core/store.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.name=/^(select|where|orderBy)$/], [callee.property.name=/^(where|orderBy|collectionGroup)$/])',
          message: 'Declare queries in domain/queries, where they are held against the indexes.',
        },
      ],
    },
  },
]);
