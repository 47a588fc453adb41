// A layer may import only the layers after it in this list.
const layers = [
  'app',
  'views',
  'components',
  'helpers',
  'store',
  'domain',
  'services',
];

const toPaths = directories => directories.map(name => `./${name}`);

const viewDirectories = require('node:fs').readdirSync(`${__dirname}/views`);

const importZones = [
  ...layers.map((layer, index) => ({
    target: `./${layer}`,
    from: toPaths([...layers.slice(0, index), 'native', 'server']),
  })),
  ...viewDirectories.map(directory => ({
    target: `./views/${directory}`,
    from: './views',
    except: [`./${directory}`],
  })),
  {
    target: './native',
    from: toPaths(layers.filter(layer => layer !== 'services')),
  },
  {target: './server', from: toPaths([...layers, 'native'])},
  {
    target: toPaths([...layers, 'native', 'server', 'scripts', 'index.js']),
    from: toPaths(['dev', 'test']),
  },
];

const phoneLibraries = {
  group: [
    'react-native-*',
    '@react-native-*/*',
    '@sayem314/*',
    '!react-native-gesture-handler',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-svg',
    '!react-native-worklets',
  ],
  message: 'Only native/ may import a library that needs a phone.',
};

const reactLibraries = {
  group: ['react', 'react-*'],
  message: 'domain/ must not import React or React Native.',
};

const missingOnHermes = 'Not available on Hermes.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/out/', '/android/', '/ios/'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx', '.json']}},
  },
  rules: {
    'import/no-restricted-paths': ['error', {zones: importZones}],
    // Binary protocols, colour channels and IPv4 masks need bit operators.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: [...layers, 'native'].map(layer => `${layer}/**`),
      excludedFiles: '*.test.*',
      rules: {
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(
            name => ({name, message: missingOnHermes}),
          ),
          {name: '__DEV__', message: 'Entry points choose implementations.'},
        ],
        'no-restricted-properties': [
          'error',
          {
            property: 'subarray',
            message:
              'On Hermes it returns a plain Uint8Array for a Buffer. Use slice.',
          },
          {property: 'toSorted', message: missingOnHermes},
          {object: 'Object', property: 'groupBy', message: missingOnHermes},
        ],
      },
    },
    {
      files: layers.map(layer => `${layer}/**`),
      rules: {'no-restricted-imports': ['error', {patterns: [phoneLibraries]}]},
    },
    {
      files: ['domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [phoneLibraries, reactLibraries]},
        ],
      },
    },
    {
      files: ['*.js', '*.mjs', 'dev/**', 'scripts/**', 'server/**', 'test/**'],
      env: {node: true},
    },
    {
      files: ['*.test.*', 'test/**'],
      env: {jest: true},
      rules: {'import/no-restricted-paths': 'off'},
    },
  ],
};
