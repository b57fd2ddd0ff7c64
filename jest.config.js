process.env.TZ = 'UTC';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
  'uuid',
  'jotai',
  '@gorhom',
  'lucide-react-native',
  'culori',
];

const sharedOptions = {
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/fail-on-console.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // A global lookup is slow in Jest's sandbox, and React makes several for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
};

/** Returns the Babel transformer of the `platform` preset, with additional Babel options. */
function createBabelTransformer(platform, { caller, plugins } = {}) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJestPath, options] = transform['\\.[jt]sx?$'];
  // Metro also names the engine. Without it, Babel transforms syntax that Hermes supports.
  return [
    babelJestPath,
    { ...options, plugins, caller: { ...options.caller, engine: 'hermes', ...caller } },
  ];
}

/** Runs the tests that need React Native (`*.test.tsx` and src/device) under one platform preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves this to its source. In its CommonJS build, worklets capture whole modules.
    moduleNameMapper: {
      '^react-native-reorderable-list$': '<rootDir>/node_modules/react-native-reorderable-list/src',
    },
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup-native.ts',
      ...sharedOptions.setupFilesAfterEnv,
    ],
    transform: {
      '^(?!.*/node_modules/).*/src/.*\\.tsx?$': createBabelTransformer(platform, {
        caller: { supportsReactCompiler: true },
        plugins: [require.resolve('./tests/support/require-context-plugin')],
      }),
      '\\.m?[jt]sx?$': createBabelTransformer(platform),
    },
    // The recorded calls of the preset's mocks would retain the component tree of every test.
    clearMocks: true,
  };
}

/** Runs the platform-independent tests (`*.test.ts`) once, in Node. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['**/*.test.ts', '!**/src/device/**'],
  transform: { '\\.m?[jt]sx?$': createBabelTransformer('node') },
};

module.exports = {
  projects: [unitProject, ...['ios', 'android'].map(createPlatformProject)],
  testTimeout: 120000,
  maxWorkers: '100%',
  // A worker retains the module graph of each screen test file that it has run.
  workerIdleMemoryLimit: '1.5GB',
};
