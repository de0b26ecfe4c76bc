const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Only development entry points and tests may import dev/.',
};
const FEATURE_INTERNALS = {
  group: ['@features/*/*', '**/features/*/*'],
  message: 'Import another feature through its index.ts.',
};

// Tests and the preview accept `aria-*` on every component, so only a phone would show the fault.
const IGNORED_ARIA_PROPS = {
  selector:
    'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch|.*ScrollView)$/] > JSXAttribute[name.name=/^aria-/]',
  message:
    'React Native ignores aria-* on this component. Use the accessibility* prop.',
};

function restrictLayers(...layers) {
  return {
    group: layers.flatMap(layer => [`@${layer}/*`, `**/${layer}/*`]),
    message: 'Imports go navigation → features → shared → core.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_IMPORTS, ...patterns]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/test-results',
    '/src/core/api/generatedApi.ts',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': ['error', IGNORED_ARIA_PROPS],
      },
    },
    restrictImports(
      ['./index.js', './App.tsx', 'src/*.ts', 'src/navigation/**'],
      FEATURE_INTERNALS,
    ),
    restrictImports(
      ['src/features/**'],
      FEATURE_INTERNALS,
      restrictLayers('navigation'),
      {group: ['../../*'], message: 'Use an alias to leave the feature.'},
    ),
    restrictImports(
      ['src/shared/**'],
      restrictLayers('navigation', 'features'),
    ),
    restrictImports(
      ['src/core/**'],
      restrictLayers('navigation', 'features', 'shared'),
    ),
  ],
};
