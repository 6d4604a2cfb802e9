const DEVICE_LIBRARIES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-encrypted-storage',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-sqlite-storage',
];

/** Forbids imports from `layers` in `files`, and the imports that no app code may have. */
function restrictImports(files, layers, { allowsDeviceLibraries = false } = {}) {
  const patterns = [
    {
      group: ['dev', 'test', ...layers].map(layer => `../**/${layer}/**`),
      message: 'Imports point one way; see docs/architecture.md.',
    },
    !allowsDeviceLibraries && {
      group: [...DEVICE_LIBRARIES, '**/device/*'],
      message: 'Use the services object.',
    },
  ];
  return {
    files,
    excludedFiles: '*.test.*',
    rules: {
      'no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'content/dist', 'server', 'src/services/api/schema.ts'],
  rules: { 'no-nested-ternary': 'error' },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
      // Node has these APIs, and Hermes does not.
      files: ['src/**'],
      excludedFiles: '*.test.*',
      rules: {
        'no-restricted-globals': ['error', 'crypto', 'structuredClone', 'TextDecoder'],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
            object: 'Intl',
            property,
          })),
        ],
      },
    },
    restrictImports(['App.tsx', 'src/**'], []),
    restrictImports(['src/context/**', 'src/hooks/**'], ['screens', 'modules']),
    restrictImports(['src/modules/**'], ['screens', 'navigation', 'components']),
    restrictImports(
      ['src/components/**'],
      ['screens', 'navigation', 'modules', 'services', 'context'],
    ),
    restrictImports(['src/services/**'], ['screens', 'navigation', 'modules', 'components']),
    restrictImports(
      ['src/services/device/**'],
      ['screens', 'navigation', 'modules', 'components'],
      { allowsDeviceLibraries: true },
    ),
    restrictImports(
      ['src/{config,theme,types,utils}/**'],
      ['screens', 'navigation', 'modules', 'services', 'components'],
    ),
  ],
};
