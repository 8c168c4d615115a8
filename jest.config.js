const inNode = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!iconv-lite/)'],
  modulePathIgnorePatterns: ['/\\.canasto/'],
});

const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|firebase|@firebase|victory|d3-';

const onPhone = (platform) => {
  const babel = [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    modulePathIgnorePatterns: ['/\\.canasto/'],
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [...['domain', 'project', 'rules', 'functions', 'bundles'].map(inNode), onPhone('ios'), onPhone('android')],
};
