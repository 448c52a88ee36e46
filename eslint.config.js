import { dirname, join, parse, relative, sep } from 'node:path';

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'bench/**', 'app/jest/**'];

const workspaces = (...names) => ({
  group: names.flatMap((name) => [`@tfm/${name}`, `@tfm/${name}/**`, `../**/${name}/src/**`]),
  message: 'A workspace may import only core. See docs/architecture.md.',
});
const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const schemasAsTypes = {
  group: ['zod', '@tfm/core/schemas/*', '../**/schemas/*', './schemas/*'],
  allowTypeImports: true,
  message: 'Import only types from schemas: zod would add half a megabyte to the app.',
};
const noNode = { group: ['node:*'], message: 'This code runs on phones.' };
const nativeEdge = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/netinfo',
    '@react-native-community/push-notification-ios',
    'maplibre-gl',
    'react-native-background-*',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Device abilities are reached through src/platform.',
};

/** The server's folders and top files, lowest first. Each imports only from the lines above it. */
const SERVER_BASE = [
  ['cause', 'clock'],
  ['settings'],
  ['db', 'formats', 'workers'],
  ['feeds'],
  ['http'],
  ['pagasa', 'raster'],
  ['services', 'subject'],
];
const SERVER_SUBJECTS = [
  ['places'],
  ['sensors'],
  ['cyclones', 'forecast'],
  ['imagery', 'warnings'],
  ['alerts', 'opening', 'town-page'],
];
const SERVER_ORDER = [
  ...SERVER_BASE,
  ...SERVER_SUBJECTS,
  ['subjects', 'worker'],
  ['server'],
  ['cli'],
];

const serverLayout = {
  meta: {
    messages: {
      upward: '{{own}} may not import {{other}}. See docs/architecture.md.',
      inside: 'Import {{other}} through its index.ts.',
    },
  },
  create: (context) => {
    const partsOf = (path) => relative(join(import.meta.dirname, 'server/src'), path).split(sep);
    const rankOf = (name) => SERVER_ORDER.findIndex((line) => line.includes(name));
    const own = parse(partsOf(context.filename)[0]).name;
    const check = (node) => {
      if (!node.source?.value?.startsWith('.')) return;
      const [first, inner] = partsOf(join(dirname(context.filename), node.source.value));
      const other = parse(first).name;
      if (other === own || first === '..') return;
      const report = (messageId) => context.report({ node, messageId, data: { own, other } });
      if (rankOf(other) < 0 || rankOf(other) >= rankOf(own)) report('upward');
      else if (inner && own !== 'worker' && SERVER_SUBJECTS.flat().includes(other))
        report('inside');
    };
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};

const MISSING_ON_HERMES = 'Hermes lacks this, or differs by platform.';
const notOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'toLocaleString'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((entry) => ({ ...entry, message: MISSING_ON_HERMES }));

export default defineConfig(
  { ignores: ['**/dist', 'build', 'data', 'test-results', 'app/android', 'app/ios'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['server/**'], ignores: TESTS, rules: forbid(workspaces('app', 'stand-in')) },
  {
    files: ['server/**'],
    ignores: [...TESTS, 'server/src/pagasa/markup.ts'],
    rules: forbid(workspaces('app', 'stand-in'), {
      group: ['cheerio', 'cheerio/*', 'htmlparser2', 'parse5*'],
      allowTypeImports: true,
      message: "Parse markup with loadMarkup, in a worker's task.",
    }),
  },
  {
    files: ['server/src/**'],
    ignores: TESTS,
    plugins: { layout: { rules: { server: serverLayout } } },
    rules: { 'layout/server': 'error' },
  },
  {
    files: ['{app,core,server,stand-in}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'core/tsconfig.json',
          'app/tsconfig.json',
          'app/tsconfig.web.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  { files: ['stand-in/**'], ignores: TESTS, rules: forbid(workspaces('app', 'server')) },
  {
    files: ['{core,app}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...notOnHermes],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Intl', 'Buffer'].map((name) => ({
          name,
          message: MISSING_ON_HERMES,
        })),
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      ...forbid(workspaces('app', 'server', 'stand-in'), noNode, schemasAsTypes, {
        group: ['react', 'react-*'],
        message: 'Core holds rules, not views.',
      }),
      'no-restricted-properties': [
        'error',
        ...notOnHermes,
        {
          object: 'Date',
          property: 'now',
          message: 'Core has no clock: take time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['core/src/schemas/**'],
    ignores: TESTS,
    rules: forbid(workspaces('app', 'server', 'stand-in'), noNode),
  },
  {
    files: ['app/src/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid(workspaces('server', 'stand-in'), noNode, schemasAsTypes, nativeEdge),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/platform/**'],
    ignores: TESTS,
    rules: forbid(workspaces('server', 'stand-in'), noNode, schemasAsTypes, {
      group: ['@/components/*', '../**/components/*'],
      message: 'Components build on the platform, and not the other way round.',
    }),
  },
  {
    files: ['app/*.js', 'app/jest/**', 'app/**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
