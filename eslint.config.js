const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

// Imports run down this list, never up.
const TIERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['platform'],
  ['core'],
  ['types'],
  ['config', 'style', 'utils'],
];
const OUTSIDE_THE_APP = ['server', 'tools', 'e2e', 'bench'];
const TESTS = ['**/*.test.*', 'e2e/**', 'bench/**'];

const folders = (names) => ({
  regex: `^@/(${names.join('|')})(/|$)`,
  message: 'Imports run down the list in docs/architecture.md, never up.',
});
const parents = { regex: '^\\.\\./', message: 'Use the @/ alias outside the folder.' };
const deviceApis = {
  regex: '^(expo-(?!status-bar)|@react-native-async-storage|@react-native-community/netinfo)',
  message: 'Only platform/ calls device APIs.',
};
const bareText = {
  regex: '^react-native$',
  importNames: ['Text'],
  message: 'Use components/ui/Text, which keeps large text within bounds.',
};
const impure = { regex: '^(react|expo|node:|zustand)', message: 'No React, Expo or I/O here.' };
const staleEffectEvent = {
  selector:
    'CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name="useEffectEvent"]',
  message: 'React 19.2 never renews the effect events of a memoised component. Memoise a wrapper.',
};

const restrict = (folder, patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [parents, ...patterns] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.data', 'android', 'ios', 'test-results'] },
  expo,
  {
    // The compiler and the bundlers already resolve every import.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { rules: { 'no-empty': 'error', 'no-restricted-syntax': ['error', staleEffectEvent] } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...TIERS.flatMap((tier, index) =>
    tier.map((folder) =>
      restrict(folder, [
        folders([...TIERS.slice(0, index).flat(), ...OUTSIDE_THE_APP]),
        ...(['screens', 'components'].includes(folder) ? [bareText] : []),
        ...(folder === 'platform' ? [] : [deviceApis]),
        ...(['core', 'types', 'config'].includes(folder) ? [impure] : []),
      ]),
    ),
  ),
  restrict('server', [
    folders([...TIERS.slice(0, 6).flat(), 'style', 'utils', 'tools', 'e2e', 'bench']),
  ]),
]);
