const SOURCE_PATTERN = "\\.[jt]sx?$";

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/test", "<rootDir>/src"],
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["<rootDir>/test/support/removeIntlApis.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transform: {
      // The router loads every route file. With lazy imports, a test evaluates only the screens that it opens.
      [`^${__dirname}/app/.+\\.tsx$`]: [
        transformer,
        { ...babelOptions, plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: true }]] },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", "(.pnpm|gifted-charts-core|@shopify/flash-list|@notifee|"),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: "100%",
  // With an empty cache, the first test that opens a screen also compiles that screen's dependencies.
  testTimeout: 300_000,
};
