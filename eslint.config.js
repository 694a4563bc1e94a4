import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const listAppLayers = (...names) => names.map((name) => `./apps/mobile/src/${name}`);

/** Files under `target` may not import files under `from`. */
const IMPORT_BOUNDARIES = [
  { target: './packages', from: './apps' },
  { target: ['./packages', './apps'], from: ['./dev', './test', './bench'] },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
  { target: listAppLayers('navigation'), from: listAppLayers('runtime') },
  { target: listAppLayers('features'), from: listAppLayers('navigation', 'runtime') },
  {
    target: listAppLayers('api', 'database', 'errors', 'platform', 'state', 'ui'),
    from: listAppLayers('features', 'navigation', 'runtime'),
  },
];

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'apps/mobile/ios', 'apps/mobile/android']),
  eslint.configs.recommended,
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      // These parse every imported package, and `tsc` already reports what they find.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // React Navigation takes the route types through an interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
);
