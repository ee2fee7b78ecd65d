const reactNative = require('@react-native/eslint-config/flat');

/** Forbids imports that run against the direction in docs/architecture.md. */
const mayNotImport = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group,
            allowTypeImports: true,
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});
const folders = (...names) => names.map(name => `**/${name}/**`);
const aboveServices = folders('server', 'navigation', 'screens', 'context');

module.exports = [
  {
    ignores: [
      'dist',
      'data',
      'release',
      'android',
      'ios',
      '.cache',
      'test-results',
    ],
  },
  // Flow's plugin predates this ESLint, and nothing here is written in Flow.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      'no-void': ['error', {allowAsStatement: true}],
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
      'react-native/no-inline-styles': 'off',
    },
  },
  mayNotImport(['rules/**'], [...folders('src', 'server'), 'react*', 'node:*']),
  mayNotImport(['server/**'], [...folders('src'), 'react*']),
  mayNotImport(['src/screens/**'], folders('server', 'navigation', 'services')),
  mayNotImport(['src/context/**'], folders('server', 'navigation', 'screens')),
  mayNotImport(
    ['src/components/**'],
    [...aboveServices, ...folders('services')],
  ),
  mayNotImport(
    ['src/services/**'],
    [...aboveServices, ...folders('components')],
  ),
  mayNotImport(
    ['src/services/device/**'],
    [...aboveServices, '../records/*', '../sync/*', '../backend/*'],
  ),
];
