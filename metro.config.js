const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Expo's default configuration, plus the debug ids that link a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

module.exports = config;
