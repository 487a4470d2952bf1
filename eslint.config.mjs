import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

const base = ['shared', 'data'];
const appBase = ['constants', 'assets', ...base];

/** Imports run downward: each folder that ships, and the folders that it may import. */
const layers = {
  app: ['components', 'hooks', 'lib', ...appBase],
  components: ['hooks', 'lib', ...appBase],
  hooks: ['lib', ...appBase],
  lib: appBase,
  constants: appBase,
  shared: base,
  data: base,
  server: ['drizzle', ...base],
  drizzle: base,
  storyteller: base,
};
const folders = [...Object.keys(layers), 'assets', 'dev', 'test', 'bench', 'scripts'];

const zones = [
  ...Object.entries(layers).map(([target, below]) => ({
    target,
    from: folders.filter((folder) => folder !== target && !below.includes(folder)),
    message: `${target}/ may import only ${below.join(', ')}.`,
  })),
  { target: 'index.ts', from: ['dev', 'test', 'server'] },
  { target: 'app/screens', from: 'app/screens', message: 'Screens import no screens.' },
  {
    target: ['dev', 'test', 'bench', 'scripts'],
    from: 'storyteller',
    message: 'The plug-in is loaded by path.',
  },
];

/** Each of these packages is used by one folder, which the rest go through. */
const owners = {
  axios: 'lib/api',
  'expo-video': 'lib/playback',
  'expo-secure-store': 'lib/device',
  'expo-file-system': 'lib/device',
  'expo-sharing': 'lib/device',
};

const importsOutside = (folder) => [
  'error',
  {
    paths: [
      { name: '@expo/vector-icons', message: 'Import one family: the index bundles every font.' },
      ...Object.entries(owners)
        .filter(([, owner]) => owner !== folder)
        .map(([name, owner]) => ({ name, message: `Go through ${owner}.`, allowTypeImports: true })),
    ],
  },
];

const sourcesIn = (...names) => names.map((name) => `${name}/**/*.{ts,tsx,mts}`);

const noEnvironmentQuestions = {
  selector:
    "Identifier[name=/^(__DEV__|NODE_ENV|VITEST|JEST_WORKER_ID)$/], BinaryExpression > Literal[value='web']",
  message: 'Shipped code does not ask where it runs. Let an entry point hand the difference in.',
};
const noColourLiterals = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours live in constants/.',
};
const noLeftOrRight = {
  selector:
    "ObjectExpression > Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/], Literal[value='row-reverse']",
  message: 'Use start and end, so that Arabic mirrors once.',
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'playwright-report/']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescript.parser },
    plugins: { typescript: typescript.plugin },
    rules: {
      'no-undef': 'off',
      'no-unused-vars': 'off',
      'typescript/no-explicit-any': 'error',
      'typescript/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The compiler checks these, and far sooner.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: sourcesIn('server', 'shared', 'drizzle'),
    rules: { 'no-restricted-syntax': ['error', noEnvironmentQuestions] },
  },
  {
    files: sourcesIn('app', 'components', 'hooks', 'lib'),
    rules: {
      'no-console': 'error',
      'no-restricted-imports': importsOutside(),
      'no-restricted-syntax': ['error', noEnvironmentQuestions, noColourLiterals, noLeftOrRight],
    },
  },
  ...[...new Set(Object.values(owners))].map((owner) => ({
    files: sourcesIn(owner),
    rules: { 'no-restricted-imports': importsOutside(owner) },
  })),
  // Playwright's fixtures call a `use` that is not React's.
  { files: sourcesIn('test/e2e'), rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
