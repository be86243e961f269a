/** The directories of `src`, from the top layer down. A layer imports only itself and those below. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks', 'stores'],
  ['services'],
  ['domain'],
  ['types', 'constants', 'theme'],
];
const ADAPTERS = ['database', 'platform'];

function restrictImports(directories, packages = []) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
          ...packages,
        ],
        patterns: ['../*', ...directories.flatMap(name => [`@/${name}`, `@/${name}/*`])],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', '!.*.js', '!.ci'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
    'no-empty': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  plugins: ['@typescript-eslint'],
  overrides: [
    { files: ['src/**'], rules: { 'no-console': 'error', ...restrictImports(ADAPTERS) } },
    ...LAYERS.map((directories, index) => ({
      files: directories.map(name => `src/${name}/**`),
      rules: restrictImports(
        [...ADAPTERS, ...LAYERS.slice(0, index).flat()],
        directories.includes('domain') ? ['react', 'react-native'] : [],
      ),
    })),
    {
      files: ADAPTERS.map(name => `src/${name}/**`),
      rules: restrictImports(LAYERS.slice(0, 3).flat()),
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true, es2022: true },
    },
    {
      files: ['test/**'],
      env: { jest: true },
      rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
    },
  ],
};
