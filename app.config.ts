import type { ConfigContext, ExpoConfig } from "expo/config";

const { API_URL, SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT } = process.env;

/** Adds the settings of one deployment, read from the environment or .env, to app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // The plugin uploads source maps during a release build, and fails the build without a Sentry project.
  const sentryPlugins: ExpoConfig["plugins"] = SENTRY_PROJECT
    ? [["@sentry/react-native/expo", { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
    : [];

  return {
    ...config,
    plugins: [...(config.plugins ?? []), ...sentryPlugins],
    extra: { apiUrl: API_URL, sentryDsn: SENTRY_DSN },
  };
}
