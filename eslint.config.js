const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const LAYERS = ['navigation', 'screens', 'stores', 'services', 'readers', 'writers', 'rules'];
const getLayersAbove = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer));

const DEV_IMPORTS = {
  regex: '^\\.+/(.*/)?(dev|test)/',
  message: 'Shipped code must not import dev/ or test/.',
};
const DEVICE_IMPORTS = {
  regex: '^\\.+/(.*/)?(native|browser)/',
  message: 'Only an entry point imports a device.',
};
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react)',
  allowTypeImports: true,
  message: 'Rules, readers and writers must not import React, React Native or Expo.',
};

function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const patterns = [DEV_IMPORTS, DEVICE_IMPORTS, ...extraPatterns];
  if (forbiddenDirectories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
      message: `src/${directory} must not import from: ${forbiddenDirectories.join(', ')}.`,
    });
  }
  return { files: [`src/${directory}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const HERMES_MESSAGE = 'Hermes does not implement this, although Chromium and Node do.';
const HERMES_RESTRICTIONS = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|RelativeTimeFormat)$/]',
  'MemberExpression[object.name="crypto"][property.name="randomUUID"]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const CLOCK_RESTRICTIONS = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
].map((selector) => ({ selector, message: 'Pure code takes the time as a parameter.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '**/public', 'android', 'ios', 'test-results', '**/.expo'] },
  expoConfig,
  {
    // The type checker covers these, and they parse every imported package.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['App.tsx', 'index.ts', 'platformDevice.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  { files: ['src/**'], rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] } },
  {
    files: ['src/{rules,readers,writers}/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, ...CLOCK_RESTRICTIONS] },
  },
  ...['navigation', 'screens', 'stores', 'services'].map((layer) =>
    restrictImports(layer, getLayersAbove(layer)),
  ),
  restrictImports('components', getLayersAbove('rules')),
  restrictImports('{readers,writers}', [...getLayersAbove('readers'), 'components'], [UI_IMPORTS]),
  restrictImports('rules', [...getLayersAbove('rules'), 'components'], [UI_IMPORTS]),
  restrictImports('{types,constants,utils}', [...LAYERS, 'components']),
  {
    files: ['test/**', 'dev/**', 'plugins/**', '*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
