const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

const PRESENTATION_LAYERS = ['components', 'theme', 'i18n'];
const ADAPTER_LAYERS = ['store', 'api', 'services'];

/** The top-level directories that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['hooks', 'sync', ...ADAPTER_LAYERS, ...PRESENTATION_LAYERS, 'domain'],
  hooks: ['sync', ...ADAPTER_LAYERS, ...PRESENTATION_LAYERS, 'domain'],
  sync: [...ADAPTER_LAYERS, 'domain'],
  store: ['services', 'domain'],
  api: ['domain'],
  services: ['domain'],
  components: ['theme', 'i18n'],
  theme: [],
  i18n: ['domain'],
  functions: ['domain'],
  domain: [],
};
const PRODUCTION_LAYERS = Object.keys(ALLOWED_IMPORTS);
const DEVELOPMENT_LAYERS = ['dev', 'tests', 'benchmarks'];

const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Only api/ imports Firebase.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?(react|expo|firebase)|node:)',
  message: 'domain/ runs in the app and on the server, so it imports no platform package.',
};
const DATA_IMPORTS = {
  regex: `^(@/|(\\.\\./)+)(sync|${ADAPTER_LAYERS.join('|')})/`,
  allowTypeImports: true,
  message: 'Screens reach data through hooks/. Only types may be imported directly.',
};

function createLayerZone([layer, allowedLayers]) {
  const importableLayers = [layer, ...allowedLayers];
  return {
    target: layer,
    from: [...PRODUCTION_LAYERS, ...DEVELOPMENT_LAYERS].filter(
      (name) => !importableLayers.includes(name),
    ),
    message: `${layer}/ may import only from ${importableLayers.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const zones = [
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerZone),
  { target: ['index.ts', 'App.tsx'], from: ['functions', ...DEVELOPMENT_LAYERS] },
];

const importDirectionConfigs = [
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  restrictImports(
    ['*.{ts,tsx}', '{hooks,sync,store,services,components,theme,i18n}/**/*.{ts,tsx}'],
    [FIREBASE_IMPORTS],
  ),
  restrictImports(['app/**/*.{ts,tsx}'], [FIREBASE_IMPORTS, DATA_IMPORTS]),
  restrictImports(['domain/**/*.ts'], [FRAMEWORK_IMPORTS]),
];

module.exports = { importDirectionConfigs, TEST_FILES };
