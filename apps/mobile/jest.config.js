// These packages publish ES modules or React Native source, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-array',
  'd3-hierarchy',
  'entities',
  'get-east-asian-width',
  'internmap',
  'markdown-it-cjk-friendly',
  'remend',
  'sentence-splitter',
  'standard-navigation',
  'uuid',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/../../packages'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // remend exports only an `import` condition.
    moduleNameMapper: { '^remend$': '<rootDir>/../../node_modules/remend/dist/index.js' },
    transform: {
      '\\.(m?js|tsx?)$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: [
      '<rootDir>/test/disableAnimations.ts',
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUp.ts'],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // The first test of a run transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
