import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A layer imports only from itself and the layers after it. */
const LAYERS = ['components', 'hooks', 'providers', 'stores', 'services', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/**'];

const shippedCodePatterns = [
  { regex: '^(\\.\\.?/)+(dev|test)/', message: 'Shipped code must not import dev/ or test/.' },
  {
    regex: '^(date-fns|lucide-react-native|@expo-google-fonts/inter)$',
    allowTypeImports: true,
    message: 'Import the submodule: Metro bundles the whole package for a root import.',
  },
];
const deviceApiPatterns = [
  {
    regex: '^(expo-(audio|crypto|haptics|keep-awake|notifications|sqlite)|.*volume-manager)',
    message: 'Only src/services imports a device API.',
  },
  {
    regex: '^react-native$',
    importNames: ['Alert', 'AppState', 'Linking', 'Modal', 'Vibration'],
    message: 'Use a service, or the overlay store for sheets and dialogs.',
  },
];
const domainPatterns = [
  { regex: '^(?!\\./|zod$|date-fns/)', message: 'src/domain imports only zod and date-fns.' },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...shippedCodePatterns, ...patterns] }],
    },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const upperLayerPatterns = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^(@/|(\\.\\./)+)${upperLayer}/`,
    message: `src/${layer} must not import src/${upperLayer}.`,
  }));
  return restrictImports(
    [`src/${layer}/**`],
    [
      ...upperLayerPatterns,
      ...(layer === 'services' ? [] : deviceApiPatterns),
      ...(layer === 'domain' ? domainPatterns : []),
    ],
  );
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  typescript.configs.strict,
  { files: ['app/**', 'src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts'], []),
  restrictImports(['register-app.tsx', 'app/**', 'src/theme/**'], deviceApiPatterns),
  LAYERS.map(restrictLayerImports),
  {
    files: ['app/**', 'src/**'],
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use clock.getNowMs(): it never decreases.' },
      ],
    },
  },
);
