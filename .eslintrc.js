/** Directories of `src`, top to bottom. A directory may import only from its own row and later rows. */
const LAYERS = [
  ['App'],
  ['navigation'],
  ['scenes'],
  ['components', 'data'],
  ['services', 'theme', 'i18n'],
  ['utils'],
];

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@/services/native',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    '@sentry/react-native',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
  ],
  message: 'Use the injected service from useServices().',
};

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src must not import dev or test.',
};

const DEEP_RELATIVE_IMPORTS = {
  group: ['../../../*'],
  message: 'Use the @/ alias.',
};

const STORE_IMPORTS = {
  group: ['@/data', 'react-redux'],
  allowTypeImports: true,
  message: 'Components receive data through props.',
};

const SIBLING_SCENE_IMPORTS = {
  group: ['@/scenes', '../*'],
  message:
    'Scenes must not import each other. Share through components or data.',
};

const HERMES_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|randomUUID)$/]',
    message: MISSING_IN_HERMES,
  },
  {
    selector: 'Property[key.name="signDisplay"]',
    message: 'Hermes on iOS ignores signDisplay.',
  },
];

const COLOR_SYNTAX = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
].map(selector => ({selector, message: 'Define colours in src/theme.'}));

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [DEVELOPMENT_IMPORTS, DEEP_RELATIVE_IMPORTS, ...patterns]},
      ],
    },
  };
}

function getHigherLayerImports(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  return {
    group: LAYERS.slice(0, layerIndex)
      .flat()
      .flatMap(name => [`@/${name}`, `../${name}`, `../../${name}`]),
    allowTypeImports: true,
    message: `src/${directory} must not import from a higher layer.`,
  };
}

function restrictLayer(directory, ...extraPatterns) {
  return restrictImports(
    [`src/${directory}/**`],
    [getHigherLayerImports(directory), NATIVE_ONLY_IMPORTS, ...extraPatterns],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/coverage',
    '/playwright-report',
    '/test-results',
    '/src/data/api/generated',
  ],
  reportUnusedDisableDirectives: true,
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          {name: 'structuredClone', message: MISSING_IN_HERMES},
          {name: 'TextDecoder', message: MISSING_IN_HERMES},
        ],
        'no-restricted-properties': [
          'error',
          ...[
            ['Intl', 'DisplayNames'],
            ['Intl', 'ListFormat'],
            ['Intl', 'PluralRules'],
            ['Intl', 'RelativeTimeFormat'],
            ['Intl', 'Segmenter'],
            ['Map', 'groupBy'],
            ['Object', 'groupBy'],
          ].map(([object, property]) => ({
            object,
            property,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...COLOR_SYNTAX],
      },
    },
    {
      files: ['src/theme/**'],
      rules: {'no-restricted-syntax': ['error', ...HERMES_SYNTAX]},
    },
    restrictImports(['src/App.tsx'], [NATIVE_ONLY_IMPORTS]),
    ...['navigation', 'data', 'services', 'theme', 'i18n', 'utils'].map(
      directory => restrictLayer(directory),
    ),
    restrictLayer('scenes', SIBLING_SCENE_IMPORTS),
    restrictLayer('components', STORE_IMPORTS),
    restrictImports(
      ['src/services/native/**'],
      [getHigherLayerImports('services')],
    ),
    {
      files: ['dev/**', 'test/e2e/**', 'test/screenshots/**'],
      env: {browser: true},
    },
    {files: ['scripts/**', '*.config.js'], env: {node: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
