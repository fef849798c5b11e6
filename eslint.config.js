const { defineConfig, globalIgnores } = require('eslint/config');
const nativeConfig = require('eslint-config-universe/flat/native');
const globals = require('globals');

/** From the outermost layer to the innermost. A layer imports only from the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['database', 'api', 'platform'],
  ['domain'],
];

const DEVELOPMENT_IMPORTS = {
  group: ['@dev/*', '**/dev/*'],
  message: 'Production code must not import from dev/.',
};
const DEVICE_IMPORTS = {
  group: ['@/platform/expo/*'],
  message: 'Take device capabilities from AppDependencies.',
};
const DATABASE_IMPORTS = {
  group: ['@/database/*', 'drizzle-orm'],
  message: 'Only services access the database.',
};

function createLayerConfig(directories, layerIndex) {
  const outerLayerImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map((directory) => ({
      group: [`@/${directory}/*`],
      message: `${directories.join(', ')} must not import from the outer layer ${directory}.`,
    }));
  const isInterfaceLayer = ['screens', 'components', 'hooks'].includes(directories[0]);
  const patterns = [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS, ...outerLayerImports];
  if (isInterfaceLayer) patterns.push(DATABASE_IMPORTS);

  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/ios',
    '**/android',
    'server',
    'src/api/generated',
    'src/database/migrations',
    'playwright-report',
    'test-results',
  ]),
  nativeConfig,
  {
    // Prettier runs as a separate command. `void` marks a promise that is deliberately not awaited.
    rules: { 'prettier/prettier': 'off', 'no-void': 'off', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.tsx'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
