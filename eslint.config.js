const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['components', 'state', 'services', 'domain'],
  components: ['services', 'domain'],
  state: ['storage', 'services', 'domain'],
  storage: ['services', 'domain'],
  device: ['services'],
  'segmentation-page': ['services'],
  domain: [],
  services: [],
};

const SCREEN_AREAS = readdirSync(`${__dirname}/src/screens`);

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories],
    message: `src/${directory} may import only: ${[directory, ...allowedDirectories].join(', ')}.`,
  })),
  ...SCREEN_AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [...new Set([area, 'shared'])],
    message: 'Move UI that several areas use to src/screens/shared.',
  })),
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './scripts', './tests'],
    message: 'Code that ships must not import development tooling.',
  },
];

const DEVICE_PACKAGES = {
  regex:
    '^(expo-(asset|clipboard|constants|device|file-system|haptics|image-manipulator|' +
    'image-picker|keep-awake|localization|navigation-bar|notifications|sharing|splash-screen|' +
    'sqlite|status-bar|system-ui)|react-native-(view-shot|webview)|uuid)(/|$)',
  message: 'Only src/device imports device packages. Use a service.',
};
const REACT_PACKAGES = {
  regex: '^(react|react-native|expo|jotai)([-/]|$)',
  message: 'src/domain contains pure functions only.',
};
const RESTRICTED_PACKAGES = [
  {
    regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'Import by path: the index adds the whole package to the bundle.',
  },
  { regex: '^(node:|expo/fetch$)', message: 'The app has no Node.js and no network access.' },
  {
    regex: '^fflate$',
    importNamePattern: '^(Async.*|(un)?zip|(un)?zlib|g(un)?zip|(de|in)flate|(de)?compress)$',
    message: "fflate's asynchronous API needs Worker, which Hermes lacks.",
  },
];

const NETWORK_MESSAGE = 'The app makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];

const HERMES_MESSAGE = 'Hermes lacks this API.';
const HERMES_MISSING_GLOBALS = ['crypto', 'Worker', 'WebAssembly', 'Temporal'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the RegExp v flag.' },
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes lacks compact notation on iOS.',
  },
  {
    selector: 'MemberExpression[object.name="v"][property.name=/(graphemes|words)$/i]',
    message: 'This valibot action needs Intl.Segmenter, which Hermes lacks.',
  },
  {
    selector: 'BinaryExpression[left.property.name=/^(EXPO_)?OS$/][right.value="web"]',
    message: 'src/ has no browser branch. Pass a service from dev/ instead.',
  },
];
const IMPURE_SYNTAX = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], ' +
    'MemberExpression[object.name="Date"][property.name="now"], ' +
    'MemberExpression[object.name="Math"][property.name="random"]',
  message: 'src/domain receives the time and random values as parameters.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

function restrictImports(...patterns) {
  return ['error', { patterns: [...RESTRICTED_PACKAGES, ...patterns] }];
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'assets', 'dev/public', 'android', 'ios']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript reports the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-imports': restrictImports(DEVICE_PACKAGES),
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/device/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': restrictImports() },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictImports(DEVICE_PACKAGES, REACT_PACKAGES),
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, IMPURE_SYNTAX],
    },
  },
]);
