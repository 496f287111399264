const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** The layers of `src` that each layer may import. docs/architecture.md gives the reasons. */
const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  ports: ['domain'],
  database: ['domain', 'ports'],
  services: ['domain', 'ports', 'database'],
  ui: ['domain', 'ports'],
  features: ['domain', 'ports', 'services', 'ui'],
  app: ['features'],
  adapters: ['domain', 'ports', 'ui'],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS_BY_LAYER);

const FEATURES = readdirSync('src/features');
/** `shell` composes the app, so it may import any feature. Settings embeds one section of another feature. */
const FEATURE_ZONES = FEATURES.filter((feature) => feature !== 'shell').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [...new Set([feature, 'common']), ...(feature === 'settings' ? ['watch/WatchSection.tsx'] : [])],
  message: 'Move what several features use to features/common.',
}));
const DEVELOPMENT_DIRECTORIES = ['./dev', './test', './e2e', './bench'];

const FRAMEWORK_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native|@tanstack)',
  message: 'domain, database and services import neither React nor Expo.',
};
const DEVICE_PACKAGES = {
  regex: '^(expo-(?!router|font|status-bar)|react-native-(maps|view-shot)|@react-native-community/)',
  message: 'Only src/adapters imports device libraries. Use a port.',
};
const PACKAGE_ROOTS = {
  regex: '^(date-fns|lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Metro would bundle the whole package. Import the function, icon or weight by its own path.',
};

const HERMES_MESSAGE = 'Hermes lacks this built-in, although it type-checks and runs in Node.';
const MISSING_MEMBERS_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Symbol: ['asyncDispose', 'dispose'],
};
const MISSING_GLOBALS = ['crypto', 'FinalizationRegistry', 'Iterator', 'Temporal'];
/** Matches `map.values().filter(...)`, but not `Object.values(record).filter(...)`, which is on an array. */
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression' +
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
  '[object.callee.object.name!="Object"]';

const HERMES_SYNTAX = [
  {
    selector: ITERATOR_HELPER_SELECTOR,
    message: 'Hermes lacks iterator helpers. Spread into an array first.',
  },
];
const SYSTEM_TIME_SYNTAX = [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Read the time from the Clock port.' }));
const ENTRY_BRANCH_SYNTAX = [
  'Identifier[name="__DEV__"]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
].map((selector) => ({
  selector,
  message: 'The dev entry hands stand-ins in. src does not branch on its entry.',
}));

const RELEASE_CONFIG = {
  files: ['index.ts', 'src/**'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: HERMES_MESSAGE },
      ...Object.entries(MISSING_MEMBERS_BY_OBJECT).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
      ),
    ],
    'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...SYSTEM_TIME_SYNTAX, ...ENTRY_BRANCH_SYNTAX],
    'import/no-restricted-paths': [
      'error',
      { zones: [{ target: ['./index.ts', './src'], from: DEVELOPMENT_DIRECTORIES }] },
    ],
  },
};

const SYSTEM_CLOCK_CONFIG = {
  files: ['src/adapters/SystemClock.ts'],
  rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...ENTRY_BRANCH_SYNTAX] },
};

const DEV_CONFIG = {
  files: ['dev/**'],
  ignores: TEST_FILES,
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: [{ target: './dev', from: ['./test', './e2e', './bench'] }] },
    ],
  },
};

function createLayerConfig(layer) {
  const forbiddenLayers = LAYERS.filter(
    (other) => other !== layer && !ALLOWED_IMPORTS_BY_LAYER[layer].includes(other),
  );
  const packagePatterns = [
    PACKAGE_ROOTS,
    ...(['domain', 'database', 'services'].includes(layer) ? [FRAMEWORK_PACKAGES] : []),
    ...(layer === 'adapters' ? [] : [DEVICE_PACKAGES]),
  ];
  const zones = [...forbiddenLayers.map((other) => `./src/${other}`), ...DEVELOPMENT_DIRECTORIES].map(
    (from) => ({ target: `./src/${layer}`, from }),
  );
  if (layer === 'features') zones.push(...FEATURE_ZONES);
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { patterns: packagePatterns }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks exported names; these rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  RELEASE_CONFIG,
  SYSTEM_CLOCK_CONFIG,
  DEV_CONFIG,
  ...LAYERS.map(createLayerConfig),
]);
