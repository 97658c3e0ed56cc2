import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Browser and Jest tests would not notice these.
const missingOnHermes = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
  property,
  message: 'Hermes lacks it.',
}));

export default defineConfig(
  globalIgnores(['dist', '.build', '.data', 'test-results', 'app/{ios,android,.expo,dist}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{core,app,server,cli}/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A new type of record must not slip through a switch unnoticed.
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['{core,app}/src/**/*.{ts,tsx}'],
    plugins: { lingui },
    rules: {
      // A log line is where health data leaks.
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
      // A message made when its module loads would stay in the first language.
      'lingui/t-call-in-function': 'error',
      // A translator needs the name of each value.
      'lingui/no-expression-in-message': 'error',
      'lingui/no-single-variables-to-translate': 'error',
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    // These include React Compiler's rules: it would keep a stale answer of an impure component.
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        { object: 'router', property: 'push', message: 'A double tap would open the screen twice. Use navigate.' },
      ],
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Only what starts as a sentence or a label does, since ids and styles are strings too.
          ignore: ['^(?![A-Z][a-z’]+( [a-z]|$))', '^(Bearer ?|Error|Menlo|Siri|Success)$'],
          ignoreFunctions: ['*Error', 'require*Module'],
        },
      ],
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: 'useDiaryQuery' }],
    },
  },
  { files: ['app/**/*.{js,cjs}', 'app/test/**', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
);
