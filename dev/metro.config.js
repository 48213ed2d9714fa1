const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {resolver} = require('../metro.config');
const {
  PROJECT_ROOT,
  getLoopbackUrl,
  settings,
} = require('../scripts/lib/settings');
const {
  BUNDLE_URL,
  createPreviewHandler,
} = require('./server/createPreviewHandler');

const METRO_PATH_PATTERN = /^\/(dev\/index\.(bundle|map)|assets\/|symbolicate)/;

const handlePreviewRequest = createPreviewHandler({
  apiBaseUrl: getLoopbackUrl(settings.API_PORT),
  bundleUrl: BUNDLE_URL,
  isPanelVisible: true,
});

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  resolver: {
    blockList: resolver.blockList,
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would give every checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  server: {
    enhanceMiddleware: handleMetroRequest => (request, response, next) =>
      METRO_PATH_PATTERN.test(request.url)
        ? handleMetroRequest(request, response, next)
        : handlePreviewRequest(request, response),
  },
});
