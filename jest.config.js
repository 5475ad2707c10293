/** Every test runs with the iOS preset. Add a file here if the code that it tests branches on the platform. */
const ANDROID_TESTS = [
  // These modules read Platform.OS.
  "device/createDeviceServices.test.ts",
  "device/notificationServices.test.ts",
  // Only Android has a back button.
  "phone/androidBack.test.tsx",
  // Each platform renders a switch as a different native component.
  "ui/accessibleNames.test.tsx",
];

function createProject(platform, testPatterns) {
  const preset = require(`jest-expo/${platform}/jest-preset`);

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/test", "<rootDir>/src"],
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/${pattern}`),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["<rootDir>/test/support/removeIntlApis.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", "(.pnpm|gifted-charts-core|@shopify/flash-list|@notifee|"),
    ),
  };
}

module.exports = {
  projects: [createProject("ios", ["**/*.test.{ts,tsx}"]), createProject("android", ANDROID_TESTS)],
  maxWorkers: "100%",
  // This excludes compiling the screens, which test/support/renderApp.tsx loads before the first test starts.
  testTimeout: 30_000,
};
