const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro would otherwise crawl and watch the server's packages and the tools' output.
    blockList: /[/\\](\.venv|\.data|\.mypy_cache|test-results)[/\\]/,
  },
});
