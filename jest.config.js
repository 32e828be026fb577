const ignored = ["/node_modules/", "/dist/", "/test/browser/"];

/** Packages that ship JSX, TypeScript or ES modules to React Native. */
const compiled = "@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|@tanstack";

const native = (platform) => ({
  displayName: `native-${platform}`,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [`/node_modules/(?!${compiled})`],
  setupFilesAfterEnv: ["<rootDir>/test/entry/support/setup.ts"],
  testMatch: ["**/*.test.tsx"],
  testPathIgnorePatterns: ignored,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ignored,
    },
    native("ios"),
    native("android"),
  ],
};
