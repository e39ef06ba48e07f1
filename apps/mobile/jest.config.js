const { transform } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'nativewind',
  '@shopify/flash-list',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Jest leaves one core idle by default, which on two cores is half of them.
  maxWorkers: '100%',
  // Noon on a Monday in São Paulo, so that no result depends on the day or hour of the run.
  fakeTimers: { now: Date.parse('2027-01-11T15:00:00Z') },
  testTimeout: 60_000,
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transform: {
    '\\.mjs$': transform['\\.[jt]sx?$'],
    '\\.(pmtiles|pbf|geojson)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
