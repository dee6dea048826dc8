const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@formatjs",
  "@notifee",
  "@reduxjs",
  "immer",
  "react-redux",
  "@hookform",
];
const MINIMUM_COVERAGE = { branches: 95 };

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/src/test-utils/setup.ts"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
  maxWorkers: "100%",
  collectCoverageFrom: ["src/{calls,domain,offline,screens/calls}/*.{ts,tsx}"],
  coverageReporters: [["text", { skipFull: true }]],
  // Jest resolves these paths from the working directory, the root of the repository.
  coverageThreshold: {
    "./mobile/src/calls/": MINIMUM_COVERAGE,
    "./mobile/src/domain/": MINIMUM_COVERAGE,
    "./mobile/src/offline/": MINIMUM_COVERAGE,
    "./mobile/src/screens/calls/": MINIMUM_COVERAGE,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};
