module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        // Keep in sync with `paths` in tsconfig.json.
        alias: {
          '@core': './src/core',
          '@features': './src/features',
          '@navigation': './src/navigation',
          '@shared': './src/shared',
        },
      },
    ],
  ],
};
