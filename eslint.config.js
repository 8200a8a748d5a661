const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

const DEV = { regex: '^[./]+(dev|test)/', message: 'Shipped code never imports dev/ or test/.' };
const UI = { regex: '^[./]+(src/)?ui/', message: 'Only screens know the UI.' };
const DATA = { regex: '^[./]+(src/)?data/', message: 'Reach the data layer through a hook.' };
const SERVER = { regex: '^[./]+functions/', message: 'The phone never imports the server.' };
const ADAPTERS = {
  regex: '^[./]+(data/)?(firebase|device)/',
  message: 'Use the service interfaces. The entry point chooses what stands behind them.',
};
const SDKS = {
  regex:
    '^(firebase|@sentry|@react-native-async-storage|@react-native-community/netinfo|react-native-passkeys|expo-(?!camera|linear-gradient|status-bar))',
  message: 'SDKs belong in src/data/firebase and src/data/device.',
};
const IMPURE = {
  regex: '^(?!\\.|date-fns|yup)',
  message: 'The domain imports only itself, date-fns and yup.',
};

function forbid(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'functions/lib', 'functions/.dev', '**/.expo', 'android', 'ios']),
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.eslint.json' } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler checks imports, and these would parse every library again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TESTS, extends: [jestPlugin.configs['flat/recommended']] },

  forbid(['index.tsx', 'src/*.tsx'], SERVER),
  forbid(['src/domain/**'], SERVER, UI, DATA, IMPURE),
  forbid(['src/data/**'], SERVER, UI, SDKS, ADAPTERS),
  forbid(['src/data/{firebase,device}/**'], SERVER, UI),
  forbid(['src/ui/**'], SERVER, DATA, SDKS),
  forbid(['src/ui/hooks/**'], SERVER, ADAPTERS, SDKS),
  forbid(['functions/src/**'], UI, DATA),
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain never reads the clock. Hand it the day or the instant.',
        },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
]);
