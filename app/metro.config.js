const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app only meets dates near today, and ten years of zone rules are a fifth the size of all of them.
const aliases = new Map([
  ['moment-timezone', 'moment-timezone/builds/moment-timezone-with-data-10-year-range'],
]);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, aliases.get(name) ?? name, platform);

module.exports = config;
