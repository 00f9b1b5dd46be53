// Packages that ship ES modules or Flow types, which Jest must compile.
const COMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'react-error-boundary',
  '@exodus/bytes',
  '@libpdf',
  '@noble',
  '@scure',
  '@zip.js',
  'ensure-string',
  'nanoid',
  'unpdf',
  'write-excel-file',
];

const FONT_TRANSFORM = { '\\.ttf$': '<rootDir>/test/setup/fontTransformer.js' };
const transformIgnorePatterns = [`/node_modules/(?!${COMPILED_PACKAGES.join('|')}).*(?<!\\.ttf)$`];

// Babel takes a minute to compile the PDF libraries.
const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

// zip.js exports this entry under the `import` condition only, which Jest's CommonJS resolver ignores.
const moduleNameMapper = { '^@zip.js/zip.js/lib/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/lib/$1' };

function createPhoneProject(platform) {
  // jest-expo's caller, with React Compiler on as it is in the app.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/setup/nativeMocks.ts'],
    transform: { ...FONT_TRANSFORM, '\\.mjs$': SWC_TRANSFORM, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: { ...FONT_TRANSFORM, '\\.m?[jt]sx?$': SWC_TRANSFORM },
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
