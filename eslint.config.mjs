import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import ts from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "test/**"];

const ban = (regex, message, allowTypeImports = true) => ({ regex, message, allowTypeImports });
const TOOLING = ban("(^|/)(dev|test|bench)/", "The app does not depend on its tooling.", false);
const NATIVE = ban(
  "^(expo-(?!image$|font$|status-bar$)|react-native-mmkv)|/device/expo",
  "Reach the phone through the Device.",
);
const REACT = ban(
  "^(react|@react-navigation|@tanstack)|/(app|screens|components|hooks)/",
  "This layer knows nothing of screens.",
);
const SQL = ban("^drizzle-orm|/database(/|$)", "Only services reach the database.");
const SERVICES = ban("/services/", "Reach services through a hook.");
const REPLACED = {
  name: "react-native",
  importNames: ["Alert", "Image", "TouchableOpacity"],
  message: "Use the dialog, expo-image or Tap.",
};

const layer = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    "@typescript-eslint/no-restricted-imports": [
      "error",
      { paths: [REPLACED], patterns: [TOOLING, ...patterns] },
    ],
  },
});

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/", "src/database/migrations/"] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/no-require-imports": ["error", { allow: ["/assets/"] }],
    },
  },
  { files: ["**/*.{js,cjs}", ...TESTS], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["index.ts", "{src,dev}/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "no-restricted-exports": ["error", { restrictDefaultExports: { direct: true } }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  layer(["index.ts", "src/**"]),
  layer(["src/{app,hooks}/**"], NATIVE, SQL),
  layer(["src/{screens,components}/**"], NATIVE, SQL, SERVICES),
  layer(["src/{services,database}/**"], NATIVE, REACT),
  layer(["src/{validation,spreadsheets,archive,pace}/**"], NATIVE, REACT, SQL, SERVICES),
  layer(["src/rules/**"], ban("^(?!\\./)", "Rules are pure: they import only other rules.", false)),
  {
    files: ["src/**"],
    ignores: ["src/device/expo/**", ...TESTS],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Ask the Device's clock." },
      ],
    },
  },
);
