import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const LAYERS = [
  'screens',
  'components',
  'hooks',
  'services',
  'writes',
  'offline',
  'realtime',
  'platform',
];

const noServer = { regex: '^#server/|\\./server/', message: 'Share code through domain/.' };
const noMobile = { regex: '^@/|\\./mobile/', message: 'Share code through domain/.' };
const noZonePlugin = {
  regex: '^dayjs/plugin/timezone',
  message: 'It gives Invalid Date on Hermes. Use domain/time.js.',
};
const noAreas = { regex: '^#server/(?!http/|db/).*/', message: 'Plumbing imports no area.' };
const noEffects = { regex: '^(node:|react|expo|pg$|express$)', message: 'domain/ is pure.' };
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`mobile/src/${layer}/**`],
  ignores: ['**/*.test.js'],
  rules: forbid(noServer, noZonePlugin, {
    regex: `^(@|[./]+)/(${LAYERS.slice(0, index + 1).join('|')})/`,
    message: `Imports point down: ${LAYERS.join(' → ')}.`,
  }),
}));

export default defineConfig(
  globalIgnores(['web', 'data', 'data-demo', 'test-results', 'mobile/dist', '**/.expo']),
  js.configs.recommended,
  { ignores: ['mobile/src/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } } },
    rules: forbid(noServer, noZonePlugin),
  },
  {
    files: ['mobile/src/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
      ],
    },
  },
  {
    files: ['mobile/src/screens/**'],
    ignores: ['**/*.test.js'],
    rules: forbid(noServer, noZonePlugin, {
      regex: '^@/(services|writes|offline|realtime)/|async-storage',
      message: 'Screens reach the server and storage through hooks.',
    }),
  },
  layerRules,
  {
    files: ['**/*.test.js'],
    languageOptions: { globals: globals.node },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  { files: ['server/**'], rules: forbid(noMobile) },
  { files: ['server/{http,db}/**'], ignores: ['**/*.test.js'], rules: forbid(noMobile, noAreas) },
  { files: ['domain/**'], rules: forbid(noServer, noMobile, noZonePlugin, noEffects) },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
);
