const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

// Published as ES modules or as source, so Babel has to read them too.
const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@ronradtke',
  'victory',
  'uuid',
  'nanoid',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@jest-support/(.*)$': '<rootDir>/jest/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`, '/@react-native/babel-preset/'],
});

module.exports = { projects: [project(iosPreset), project(androidPreset)], testTimeout: 120_000 };
