const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's config, plus the ids that tie a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
