const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const PURE = ['lib/basics', 'lib/diary', 'lib/views'];

/** What each folder may import of our own, besides itself. */
const MAY_IMPORT = {
  app: ['components', 'hooks'],
  components: ['hooks', 'lib/look', ...PURE],
  hooks: ['lib/state', 'lib/actions', 'lib/ports', 'lib/look', ...PURE],
  'lib/look': [],
  'lib/state': ['lib/actions', 'lib/store', 'lib/device', 'lib/ports', ...PURE],
  'lib/actions': ['lib/archive', 'lib/ports', ...PURE],
  'lib/archive': ['lib/ports', ...PURE],
  'lib/store': ['lib/ports', ...PURE],
  'lib/device': ['lib/ports', 'lib/basics'],
  'lib/ports': PURE,
  'lib/views': ['lib/diary', 'lib/basics'],
  'lib/diary': ['lib/basics'],
  'lib/basics': [],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...Object.keys(MAY_IMPORT), 'test', 'dev'].filter(
    (other) => other !== target && !allowed.includes(other),
  ),
}));

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const message = 'Hermes lacks this, though Node and browsers have it.';
const missing = (object, properties) => properties.map((property) => ({ object, property, message }));

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  { files: ['*.js', 'bin/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['{app,components,hooks,lib,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{app,components,hooks,lib}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import each function by its own path.' }],
          patterns: [
            {
              group: ['fflate'],
              importNamePattern: '^(zip|unzip|Unzip.*|Async.*)$',
              message: 'The async API needs Worker, and the streaming reader accepts broken files.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,hooks,lib}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Iterator', 'Temporal', 'Worker'].map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...missing(undefined, [
          'toSorted',
          'groupBy',
          'fromAsync',
          'fromBase64',
          'toBase64',
          'formatToParts',
          'formatRange',
        ]),
        ...missing('Intl', [
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'Locale',
          'supportedValuesOf',
        ]),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
          message: 'Hermes has no iterator helpers. Spread the iterator first.',
        },
      ],
    },
  },
]);
