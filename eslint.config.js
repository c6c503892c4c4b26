const reactNative = require('@react-native/eslint-config/flat');

/** Imports point down this list only. */
const LAYERS = ['pages', 'components', 'hooks', 'theme', 'lib'];

const folder = name => [`@recado/${name}`, `**/../${name}`];
const ban = (group, message) => ({group, message});

const tooling = ban(
  ['dev', 'test', 'bench'].flatMap(name => [`./${name}`, `**/../${name}`]),
  'The app ships without its tooling.',
);
const native = ban(
  [...folder('native'), '**/src/native'],
  'Only index.js hands in the real ports.',
);
const react = ban(
  ['react', 'react-*', '@react-*', 'mobx-react-lite'],
  'The engine runs with no UI loaded.',
);
const above = layer =>
  ban(
    ['**/App', ...LAYERS.slice(0, LAYERS.indexOf(layer)).flatMap(folder)],
    'Imports point down only.',
  );

const restrict = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = [
  {ignores: ['android/', 'dist/', 'test-results/']},
  ...reactNative.map(config =>
    config.files?.includes('**/*.ts')
      ? {...config, files: [...config.files, '**/*.mts']}
      : config,
  ),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  restrict(['index.js'], [tooling]),
  restrict(['App.tsx', 'i18n/**'], [tooling, native]),
  restrict(['dev/**'], [native]),
  restrict(['src/native/**'], [tooling, above('lib')]),
  ...LAYERS.map(layer =>
    restrict([`src/${layer}/**`], [tooling, native, above(layer)]),
  ),
  restrict(['src/lib/**'], [tooling, native, above('lib'), react]),
  {
    files: ['src/lib/**'],
    // Phones pause JavaScript timers; every wait goes through Scheduler.
    rules: {'no-restricted-globals': ['error', 'setTimeout', 'setInterval']},
  },
  {files: ['src/lib/text/fingerprint.ts'], rules: {'no-bitwise': 'off'}},
];
