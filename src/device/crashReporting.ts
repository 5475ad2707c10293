import * as Sentry from "@sentry/react-native";

/** Sentry takes the address of a report that has none, and its location, from the connection. */
const ANONYMOUS_USER = { ip_address: "0.0.0.0" };

/**
 * Rebuilds event from an allowlist. Exception messages, breadcrumbs, requests and the device name are omitted because
 * they can contain an email address, a token, a campaign name or text that the user typed.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    user: ANONYMOUS_USER,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        mechanism: exception.mechanism,
        stacktrace: exception.stacktrace,
      })),
    },
  };
}

/** Starts Sentry. Without a dsn, nothing is reported. */
export function startCrashReporting(dsn: string | undefined): void {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Native crash reports bypass beforeSend, so breadcrumbs must not be recorded at all.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  // The SDK copies the scope's user to its native side.
  Sentry.setUser(ANONYMOUS_USER);
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
