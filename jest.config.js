const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'victory',
  'd3-',
  'internmap',
  'delaunator',
  'robust-predicates',
  'p-queue',
  'p-timeout',
  'geodesy',
  'supercluster',
  'kdbush',
  'encoding-sniffer',
  '@exodus',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/e2e/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironment: '<rootDir>/e2e/phone/rig/environment.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/phone/rig/nativeEdge.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 300_000,
  // Every launch of the app loads its modules anew, and Jest frees them only with the worker.
  workerIdleMemoryLimit: '1500MB',
  maxWorkers: '50%',
};
