const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['./testing/setup.tsx'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(android|ios)/'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify|@formatjs|react-intl|intl-messageformat|react-error-boundary|@bacons))',
  ],
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  // With a cold cache the first render also compiles React Native.
  testTimeout: 180_000,
};
