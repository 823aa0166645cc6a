const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux',
  'gifted-charts',
];

function projectFor(platform) {
  const babel = (caller) => ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, ...caller } }];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // As in a build, the app's own code goes through the React Compiler.
    transform: { 'node_modules.+\\.m?[jt]sx?$': babel(), '\\.[jt]sx?$': babel({ supportsReactCompiler: true }) },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  };
}

// Components are tested as each phone builds them. Tests of plain rules (`.test.ts`) run under Vitest.
module.exports = {
  testTimeout: 300_000,
  // A worker that has shown every screen holds over a gigabyte.
  maxWorkers: 2,
  workerIdleMemoryLimit: '700MB',
  projects: ['ios', 'android'].map(projectFor),
};
