const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");
const { readdirSync } = require("node:fs");
const { join } = require("node:path");

const PRODUCTION_FILES = ["index.ts", "app/**/*.{ts,tsx}", "src/**/*.{ts,tsx}"];

/** Every directory of src/components. Each may import only those after it. */
const FEATURES = [
  "app",
  "today",
  "approvals",
  "assistant",
  "campaigns",
  "settings",
  "campaignDetail",
  "proposalDetail",
  "batches",
  "notifications",
  "findings",
  "externalChanges",
  "impact",
  "plans",
  "proposalForm",
  "proposals",
  "monthlyBudgets",
  "changes",
  "metrics",
  "emergencyStop",
  "adAccountHealth",
  "scope",
  "organizations",
  "devices",
  "user",
  "auth",
  "language",
  "ui",
];

/** A module may import from its own layer and from the layers after it. */
const LAYERS = [
  ["dev", "test"],
  ["index.ts", "app", "src/createRootComponent.tsx"],
  ...FEATURES.map((name) => [`src/components/${name}`]),
  ["src/hooks"],
  ["src/services"],
  ["src/stores"],
  ["src/device"],
  ["src/constants", "src/locales", "src/utils", "src/types"],
];

/** Throws unless LAYERS names exactly the entries of src and src/components, since no rule would restrict another. */
function assertLayersAreExhaustive() {
  const actualPaths = ["src", "src/components"]
    .flatMap((directory) => readdirSync(join(__dirname, directory)).map((name) => `${directory}/${name}`))
    .filter((path) => path !== "src/components" && !path.includes("/."));
  const listedPaths = LAYERS.flat().filter((path) => path.startsWith("src/"));
  const problems = [
    ...actualPaths.filter((path) => !listedPaths.includes(path)).map((path) => `${path} is not listed`),
    ...listedPaths.filter((path) => !actualPaths.includes(path)).map((path) => `${path} does not exist`),
  ];
  if (problems.length > 0) throw new Error(`Update FEATURES or LAYERS in eslint.config.js: ${problems.join(", ")}`);
}

assertLayersAreExhaustive();

/** Each of these entry points adds its whole library to the bundle. */
const BARREL_IMPORTS = [
  { name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>.", allowTypeImports: true },
  { name: "date-fns", message: "Import date-fns/<function>.", allowTypeImports: true },
  { name: "date-fns/locale", message: "Import date-fns/locale/<code>.", allowTypeImports: true },
  { name: "@expo-google-fonts/inter", message: "Import @expo-google-fonts/inter/<weight>." },
  {
    name: "react-native-paper",
    importNames: ["MD3DarkTheme", "MD3LightTheme"],
    message: "Import DefaultTheme. Paper's Babel plugin cannot rewrite these names.",
  },
  { name: "zod", message: "Import zod/v3, which is 0.5 MB smaller: the main entry includes every locale." },
];

const NATIVE_ONLY_IMPORTS = [
  "@notifee/react-native",
  "@sentry/react-native",
  "expo-background-task",
  "expo-haptics",
  "expo-local-authentication",
  "expo-secure-store",
  "expo-task-manager",
].map((name) => ({ name, message: "Use DeviceServices; only src/device imports this module." }));

module.exports = defineConfig([
  globalIgnores(["server", "ios", "android", "**/dist", "**/.cache", "**/.expo", "src/types/api.d.ts"]),
  expoConfig,
  {
    // tsc reports these without parsing every dependency again.
    rules: {
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/ban-ts-comment": "error", "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: PRODUCTION_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
        },
      ],
      "no-restricted-imports": ["error", { paths: [...BARREL_IMPORTS, ...NATIVE_ONLY_IMPORTS] }],
    },
  },
  {
    files: ["src/device/**"],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }] },
  },
]);
