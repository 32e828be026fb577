const ignored = ["/node_modules/", "/dist/", "/test/browser/"];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ignored,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver.js",
      testMatch: ["**/*.test.tsx"],
      testPathIgnorePatterns: ignored,
    },
  ],
};
