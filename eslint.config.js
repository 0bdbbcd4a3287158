const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');

const UI_LAYERS = ['src/app', 'src/root', 'src/pages', 'src/widgets', 'src/entities'];
const LAYERS = [...UI_LAYERS, 'src/modules', 'src/shared', 'src/locales'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: 'A layer imports only from the layers below it.',
  })),
  { target: 'src', from: 'src/register-app.tsx', message: 'Only an entry point starts the app.' },
  { target: UI_LAYERS, from: 'src/modules', message: 'Get device services from useServices().' },
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'test', 'e2e', 'server'],
    message: 'Production code contains no dev or test code.',
  },
];

const publicSurfacePattern = {
  group: ['@/entities/*/*', '@/widgets/*/*', '../../*'],
  message: 'Import an entity or a widget through its index.ts, with the @/ alias.',
};

const zodPaths = ['zod', 'zod/mini', 'zod/v4'].map((name) => ({
  name,
  message: 'Import zod/v3: Metro does not tree-shake, and zod 4 adds about 600 kB of bytecode.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'e2e/.output', 'src/shared/api/generated.ts']),
  expoConfig,
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['(.*[lL]abel|title|body|placeholder|alt|message|.*Hint)'] },
          callees: { include: ['showToast'] },
        },
      ],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: zodPaths, patterns: [publicSurfacePattern] }],
    },
  },
  {
    files: ['src/{pages,widgets}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: zodPaths,
          patterns: [
            publicSurfacePattern,
            { group: ['@/pages/*'], message: 'Move what two pages share into a widget.' },
            { group: ['axios', '@/shared/api/call-api'], message: 'Call an entity hook instead.' },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from this pattern, so it is required even when empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
]);
