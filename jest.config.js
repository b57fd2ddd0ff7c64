process.env.TZ ??= 'UTC';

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

const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function getBabelTransformer(platform) {
  return require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
}

/** Runs the tests that need React Native (`*.test.tsx` and src/device) under one platform preset. */
function createPlatformProject(platform) {
  const [babelJestPath, babelOptions] = getBabelTransformer(platform);
  const transformer = [
    babelJestPath,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, supportsReactCompiler: true },
      plugins: [require.resolve('./tests/support/require-context-plugin')],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves these to their source. In their CommonJS builds, worklets capture whole modules.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-native.ts'],
    transform: {
      '^(?!.*/node_modules/).*/src/.*\\.tsx?$': transformer,
      '\\.mjs$': [babelJestPath, babelOptions],
    },
    transformIgnorePatterns,
  };
}

/** Runs the platform-independent tests (`*.test.ts`) once, in Node. */
const unitProject = {
  displayName: 'unit',
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  testMatch: ['**/*.test.ts', '!**/src/device/**'],
  transform: { '\\.m?[jt]sx?$': getBabelTransformer('node') },
  transformIgnorePatterns,
};

module.exports = {
  projects: [unitProject, ...['ios', 'android'].map(createPlatformProject)],
  testTimeout: 120000,
  maxWorkers: '100%',
  // A worker retains the module graph of each screen test file that it has run.
  workerIdleMemoryLimit: '1.5GB',
};
