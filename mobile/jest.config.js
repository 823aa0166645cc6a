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
  const [babel] = Object.values(require(`jest-expo/${platform}/jest-preset`).transform).filter(Array.isArray);
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  };
}

// Components are tested as each phone builds them. Tests of plain rules (`.test.ts`) run under Vitest.
module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(projectFor) };
