/** A directory of `src/` may import only from its own row and the rows after it. */
const LAYERS = [
  ['navigations'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['features'],
  ['sync'],
  ['services'],
  ['database'],
  ['api'],
  ['platform'],
  ['domain'],
  ['i18n', 'utils'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(name => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(name => `./src/${name}`),
}));

const PRODUCTION_PATHS = [
  './src',
  './models',
  './App.tsx',
  './store.ts',
  './index.js',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '__tests__/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/server', '/android', '/ios', '/build', '*.generated.ts'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {target: PRODUCTION_PATHS, from: ['./dev', './bench', './__tests__']},
        ],
      },
    ],
    'import/no-duplicates': 'error',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        // Hermes lacks these, and Node and the browser would hide that.
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'TextDecoder',
          'crypto',
          'Buffer',
          'window',
          'document',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'formatToParts'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'ListFormat'},
          {object: 'Intl', property: 'DisplayNames'},
          {object: 'Intl', property: 'Segmenter'},
        ],
      },
    },
    {
      files: TEST_FILES,
      env: {jest: true},
      rules: {
        'import/no-restricted-paths': 'off',
        '@typescript-eslint/explicit-function-return-type': 'off',
      },
    },
  ],
};
