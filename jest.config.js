const iosProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@reduxjs|@noble|react-redux|immer|standard-navigation))',
  ],
};

// Runs the production entry again, with the libraries' .android.js files.
const androidProject = {
  ...iosProject,
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  testMatch: ['<rootDir>/src/App.test.js'],
};

module.exports = {
  projects: [iosProject, androidProject],
  testTimeout: 60000,
};
