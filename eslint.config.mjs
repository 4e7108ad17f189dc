import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const wholeLodash = { name: 'lodash', message: "Import single functions, such as 'lodash/groupBy'." };
const server = ['@dairy/server*', '**/server/**', 'fastify', 'kysely'];
const engine = ['**/offline/**'];
const aboveEngine = ['@/app/*', '@/components/*', '@/src/hooks/*', '@/src/platform/*'];
const ui = ['react', 'react-native*', 'expo*', '@react-navigation/*'];

/** Node and browsers have these, so no other check would miss them. docs/phone.md has the source. */
const notInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
].map((use) => ({ ...use, message: 'The phone’s engine lacks this.' }));

const unshieldedPresses = [
  'ImportSpecifier[imported.name=/Pressable$|^Touchable/]',
  'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/Button$|^(Switch|FAB|Chip)$/]',
  'JSXOpeningElement[name.name=/^(Txt|Text)$/] > JSXAttribute[name.name="onPress"]',
].map((selector) => ({ selector, message: 'Use Touch, or the second tap of a double tap lands on the next screen.' }));

/** Imports run one way: screens, then hooks, then offline, then services, then domain. */
const mayNotImport = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [wholeLodash],
        patterns: [{ group, message: 'This import runs against the layers in docs/architecture.md.' }],
      },
    ],
  },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.build/', 'test-results/', 'mobile/android/', 'mobile/ios/']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    // These parse every imported library, which takes longer than all other rules, for faults that tsc finds too.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['domain/src/**', 'mobile/{app,components,src}/**'],
    rules: { 'no-restricted-properties': ['error', ...notInHermes] },
  },
  {
    files: ['mobile/{app,components,src}/**'],
    ignores: ['mobile/components/TapShield.tsx'],
    rules: { 'no-restricted-syntax': ['error', ...unshieldedPresses] },
  },
  mayNotImport(['domain/src/**'], [...server, ...ui, 'node:*', '@/*', '**/mobile/**']),
  mayNotImport(['server/src/**'], [...ui, '@/*', '@dairy/mobile*', '**/mobile/**']),
  mayNotImport(['mobile/app/**'], [...server, ...engine, '@react-native-async-storage/*', 'axios']),
  mayNotImport(['mobile/components/**'], [...server, ...engine, '@/app/*']),
  mayNotImport(['mobile/src/**'], [...server, '@/app/*', '@/components/*']),
  mayNotImport(['mobile/src/offline/**'], [...server, ...ui, ...aboveEngine]),
  mayNotImport(['mobile/src/services/**'], [...server, ...ui, ...aboveEngine, ...engine]),
]);
