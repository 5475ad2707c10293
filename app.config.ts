import type { ConfigContext, ExpoConfig } from "expo/config";
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";

import englishNativeTexts from "./src/locales/native/en.json";

const NATIVE_LOCALES_DIRECTORY = "./src/locales/native";

/** Adds the languages, and the settings of one deployment, read from the environment or .env, to app.json. */
export default function createAppConfig({ config, projectRoot }: ConfigContext): Partial<ExpoConfig> {
  const supportedLocales = readdirSync(join(projectRoot, NATIVE_LOCALES_DIRECTORY))
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => basename(fileName, ".json"));

  // The plugin uploads source maps during a release build, and fails the build without a Sentry project.
  const sentryPlugins: ExpoConfig["plugins"] = process.env.SENTRY_PROJECT
    ? [["@sentry/react-native/expo", { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }]]
    : [];

  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...englishNativeTexts.ios, CFBundleAllowMixedLocalizations: true } },
    locales: Object.fromEntries(supportedLocales.map((code) => [code, `${NATIVE_LOCALES_DIRECTORY}/${code}.json`])),
    plugins: [...(config.plugins ?? []), ["expo-localization", { supportedLocales }], ...sentryPlugins],
    extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
  };
}
