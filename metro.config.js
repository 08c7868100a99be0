const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the debug ids with which Sentry matches a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
