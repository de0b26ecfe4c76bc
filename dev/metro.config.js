/** Serves the browser preview in addition to the phone's bundles. */

const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../metro.config');

const API_PORT = process.env.API_PORT ?? '5001';
const METRO_PORT = process.env.METRO_PORT ?? '8081';

const WEB_MODULES = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/asset-registry',
  ],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    WEB_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

/** Answers every page request, because navigation writes the current screen to the URL. */
function servePreviewPage(metroMiddleware) {
  return (request, response, next) => {
    if (!request.headers.accept?.includes('text/html')) {
      return metroMiddleware(request, response, next);
    }
    const page = fs.readFileSync(
      path.join(__dirname, 'preview/page.html'),
      'utf8',
    );
    response.setHeader('Content-Type', 'text/html');
    response.end(page.replace('%API_PORT%', API_PORT));
  };
}

module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: [...appConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: {port: Number(METRO_PORT), enhanceMiddleware: servePreviewPage},
});
