const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-voice/voice',
  '@sayem314/react-native-keep-awake',
  'react-native-background-timer',
  'react-native-haptic-feedback',
  'react-native-permissions',
  'react-native-tts',
].map(name => ({
  name,
  message: 'Only src/services/deviceLibraries.js imports a device library.',
}));

const BARREL_MODULES = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));

// Each layer may import only the layers listed before it.
const LAYERS = [
  ['atc'],
  ['services'],
  ['context'],
  ['hooks', 'components'],
  ['screens'],
  ['navigation'],
];

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
}));

const MISSING_IN_HERMES = [
  {
    selector: "MemberExpression[property.name='toSorted']",
    message: 'Hermes lacks Array.prototype.toSorted.',
  },
  {
    selector: 'Literal[regex.flags=/v/]',
    message: 'Hermes lacks the regular expression v flag.',
  },
];

// A browser draws such a string, so the journeys would not fail on it.
const STRING_OUTSIDE_TEXT = {
  selector:
    "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
  message: 'React Native renders a string only inside a Text.',
};

const IMPURE_EXPRESSIONS = [
  "MemberExpression[object.name='Math'][property.name='random']",
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  'ImportDeclaration[source.value=/^react/]',
].map(selector => ({
  selector,
  message: 'src/atc is pure: no React, and time and randomness are arguments.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', '!.eslintrc.js', '!.prettierrc.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.js', './index.js'],
            from: ['./dev', './test'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'crypto',
          'TextDecoder',
          'FinalizationRegistry',
        ],
        'no-restricted-imports': [
          'error',
          { paths: [...DEVICE_LIBRARIES, ...BARREL_MODULES] },
        ],
        'no-restricted-syntax': [
          'error',
          ...MISSING_IN_HERMES,
          STRING_OUTSIDE_TEXT,
        ],
      },
    },
    {
      files: ['src/services/deviceLibraries.js'],
      rules: { 'no-restricted-imports': ['error', { paths: BARREL_MODULES }] },
    },
    {
      files: ['src/atc/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...MISSING_IN_HERMES,
          ...IMPURE_EXPRESSIONS,
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
