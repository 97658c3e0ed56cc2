const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@noble',
  '@scure',
  '@exodus',
  'burnt',
  'lucide-react-native',
  'victory-native',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
  '@lingui',
  'saxen',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.po$': '<rootDir>/../scripts/lib/catalogue.cjs',
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The sources, which Metro takes too. Worklets cannot be made from the compiled copies.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^@gut-diary/core/(.*)$': '<rootDir>/../core/src/$1',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000, maxWorkers: 2 };
