const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SRC = 'apps/mobile/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The folders that each layer may import. Data flows one way, from the top of this list down. */
const LAYERS = {
  screens: ['hooks', 'store', 'components', 'theme', 'i18n', 'config', 'data', 'domain'],
  hooks: ['store', 'services', 'data', 'theme', 'i18n', 'config', 'domain'],
  store: ['sync', 'data', 'services', 'i18n', 'config', 'domain'],
  sync: ['data', 'services', 'config', 'domain'],
  data: ['config', 'domain'],
  services: ['theme', 'i18n', 'config', 'domain'],
  components: ['theme', 'i18n', 'domain'],
  i18n: ['domain'],
  theme: [],
  config: [],
  domain: [],
};

/** Each native library is imported in one folder. */
const NATIVE_HOMES = {
  'data/storage': ['@react-native-async-storage/*', 'idb-keyval'],
  'services/crash': ['@react-native-firebase/*'],
  'services/device': ['expo-crypto', 'expo-localization'],
  'services/files': [
    'expo-document-picker',
    'expo-file-system',
    'expo-intent-launcher',
    'expo-sharing',
  ],
  'services/health': ['react-native-health', 'react-native-health-connect'],
  'services/network': ['@react-native-community/netinfo'],
  'services/push': ['expo-notifications'],
  'services/tokens': ['expo-secure-store'],
  'services/wakeUps': ['expo-background-task', 'expo-task-manager'],
  'services/watch': ['react-native-watch-connectivity', 'react-native-wear-connectivity'],
  'services/widgets': ['expo-widgets', 'react-native-android-widget', '@expo/ui'],
  'services/workout': ['expo-audio', 'expo-haptics', 'expo-keep-awake'],
  'components/ui': ['@react-native-community/datetimepicker', 'react-native-element-dropdown'],
};

/** A browser and Node have these, so only a phone would show that they are missing. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: 'Hermes lacks it.' }));

function importRules(folder, allowed) {
  const layer = folder.split('/')[0];
  const closed = Object.keys(LAYERS).filter((name) => name !== layer && !allowed.includes(name));
  const patterns = [
    {
      // The bundled plans are constants, which any layer may read.
      regex: `^(?!@/data/runPlans$)(@/|(\\.\\./)+)(${closed.join('|')})(/|$)`,
      message: `${layer} may import only ${allowed.join(', ') || 'itself'}.`,
    },
    ...Object.entries(NATIVE_HOMES)
      .filter(([home]) => home !== folder)
      .map(([home, group]) => ({ group, message: `Import it in ${home} only.` })),
  ];
  if (layer === 'domain') {
    patterns.push({ group: ['react*', 'expo*', 'zustand', 'node:*'], message: 'Rules are pure.' });
  }
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = [...Object.keys(LAYERS), ...Object.keys(NATIVE_HOMES)].map((folder) => ({
  files: [`${SRC}/${folder}/**`],
  ignores: TESTS,
  rules: importRules(folder, LAYERS[folder.split('/')[0]]),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'apps/*/ios/', 'apps/*/android/']),
  expo,
  {
    // The compiler checks imports; these rules would parse every library again.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-unresolved', 'no-duplicates']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Only the app's bundler inlines the environment.
    ignores: ['apps/mobile/**', 'apps/wear/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{apps/mobile,apps/wear,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  { files: ['apps/mobile/app/**'], rules: importRules('app', ['screens']) },
  ...layerConfigs,
  {
    files: [`${SRC}/domain/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[object.name='Date'][property.name='now']",
          "MemberExpression[object.name='Math'][property.name='random']",
        ].map((selector) => ({ selector, message: 'Pass the time, or the id, as an argument.' })),
      ],
    },
  },
]);
