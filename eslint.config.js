const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const vuePlugin = require('eslint-plugin-vue');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];
const NON_UI_LAYERS = ['services', 'db', 'api', 'domain', 'constants'];
const VIEW_LAYERS = ['screens', 'components', 'navigation', 'styles'];
const REACT_LAYERS = [...VIEW_LAYERS, 'hooks', 'context'];

const NATIVE_MODULES = {
  group: [
    'expo-audio',
    'expo-background-task',
    'expo-battery',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-splash-screen',
    'expo-sqlite',
    'expo-task-manager',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-signature-canvas',
    'react-native-uuid',
    'react-native-vision-camera*',
    'react-native-webview',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Import native modules only in src/device, and use them through the device object.',
};
const REACT_MODULES = {
  regex: '^(react|react-native|expo|@react-navigation/.*|@tanstack/react-query)$',
  message: `${NON_UI_LAYERS.join(', ')} do not depend on React.`,
};
const STATEFUL_MODULES = {
  group: ['axios', 'zustand', 'async-mutex'],
  message: 'src/domain holds pure functions.',
};

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOR_LITERAL = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Define colours in the theme.',
};
const WEB_BRANCH = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'Put browser behaviour in a stand-in under dev/.',
};

const getLayerPaths = (layers) => layers.map((layer) => `./src/${layer}`);
const getLayerFiles = (layers) => layers.map((layer) => `src/${layer}/**`);

/** Forbids imports of `importedLayers` in `layers`. Error classes are public in every layer. */
function createZone(layers, importedLayers) {
  return {
    target: getLayerPaths(layers),
    from: getLayerPaths(importedLayers),
    except: ['./errors.js'],
    message: 'Imports run from screens to hooks to services, then to db, api and domain.',
  };
}

const IMPORT_ZONES = [
  createZone(VIEW_LAYERS, ['services', 'db', 'api']),
  createZone(['components', 'styles'], ['screens']),
  createZone(['hooks', 'context'], ['screens', 'db', 'api']),
  createZone([...NON_UI_LAYERS, 'stores', 'utils'], REACT_LAYERS),
  createZone(['db', 'api', 'domain', 'constants'], ['services', 'stores']),
  createZone(['api', 'domain', 'constants'], ['db']),
  createZone(['db', 'domain', 'constants'], ['api']),
  {
    target: ['./App.js', ...getLayerPaths([...REACT_LAYERS, ...NON_UI_LAYERS, 'stores', 'utils'])],
    from: './src/device',
    message: 'Only index.js imports src/device. Use the device object.',
  },
  {
    target: ['./index.js', './App.js', './src', './backoffice'],
    from: ['./dev', './e2e', './bench'],
    message: 'The release must build without dev/, e2e/ and bench/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '{android,ios,server,coverage,test-results,playwright-report}/',
    '**/{.cache,.expo,dist}/',
    '**/schema.d.ts',
  ]),

  expoConfig,
  {
    rules: {
      'max-lines': ['error', { max: 300 }],
      // Packages such as dayjs and axios document calls on their default export.
      'import/no-named-as-default-member': 'off',
    },
  },

  {
    files: ['index.js', 'App.js', 'src/**', 'backoffice/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES] }] },
  },
  {
    files: getLayerFiles(NON_UI_LAYERS),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES, REACT_MODULES] }] },
  },
  {
    files: getLayerFiles(['domain']),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NATIVE_MODULES, REACT_MODULES, STATEFUL_MODULES] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'src/domain is deterministic.' },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: [...TEST_FILES, 'src/styles/theme.js'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, WEB_BRANCH] },
  },

  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'bench/**', 'backoffice/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // A Playwright fixture must destructure its first parameter, and `use` is not a React hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },

  {
    files: ['backoffice/**/*.{js,vue}'],
    extends: [
      vuePlugin.configs['flat/recommended'],
      { rules: vuePlugin.configs['no-layout-rules'].rules },
    ],
    // Vue composables share the `use` prefix of React hooks. Vite resolves and checks the imports.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'import/no-unresolved': 'off' },
  },
]);
