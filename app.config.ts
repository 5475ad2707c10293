import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the settings of one deployment, read from the environment or .env, to app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // The plugin uploads source maps during a release build, and fails the build without a Sentry project.
  const sentryPlugins: ExpoConfig["plugins"] = process.env.SENTRY_PROJECT
    ? [["@sentry/react-native/expo", { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }]]
    : [];

  return {
    ...config,
    plugins: [...(config.plugins ?? []), ...sentryPlugins],
    extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
  };
}
