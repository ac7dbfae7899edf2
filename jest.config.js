/** Packages that ship JSX, Flow or only ES modules. Metro transforms them all; Jest has to be told. */
const UNTRANSPILED = [
  '@?react-native/',
  '@react-native-community/netinfo/jest',
  'react-native-[^/]+/(?!lib/commonjs/.*js$|dist/(?!doctor))',
  '@?expo(?!-router/build)',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@formatjs',
  'p-(queue|timeout)',
  'refractor',
  'hast',
  'parse-entities',
  'character-',
  'decode-named-character-reference',
  'is-(alphabetical|alphanumerical|decimal|hexadecimal)',
  'property-information',
  '(comma|space)-separated-tokens',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  '(.*/)?entities',
];

function projectFor(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts'],
    testEnvironment: './test/native/support/environment.js',
    setupFilesAfterEnv: ['./test/native/support/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      ...transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: './test/native/support/compile-classes.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
