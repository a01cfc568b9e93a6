// A directory may import only the directories after it in this list.
const LAYERS = [
  'device',
  'navigation',
  'screens',
  'hooks',
  'store',
  'components',
  'theme',
  'services',
  'domain',
  'content',
  'utils',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

const restrictedImports = [
  {
    name: 'lucide-react-native',
    message:
      'Import lucide-react-native/icons/<name>; the package root adds 1.6 MB of bytecode.',
    allowTypeImports: true,
  },
  {
    name: 'react-native',
    importNames: ['Text', 'Modal', 'Alert'],
    message:
      'Use ThemedText, BottomSheet or Dialog; native modals cover the toast and the lock.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['output/', 'android/', 'ios/'],
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    {
      files: ['*.mjs', 'scripts/**'],
      env: { node: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
    { files: ['dev/**', 'test/e2e/**'], env: { browser: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: restrictedImports },
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: './src/store', from: './src/components' },
              { target: './App.tsx', from: './src/device' },
              { target: ['./src', './App.tsx'], from: ['./dev', './test'] },
            ],
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
      },
    },
  ],
};
