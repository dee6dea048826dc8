const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@formatjs",
  "@notifee",
  "@reduxjs",
  "immer",
  "react-redux",
  "@hookform",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/src/test-utils/setup.ts"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};
