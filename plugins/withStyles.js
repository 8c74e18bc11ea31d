const { withNativeWind } = require('nativewind/metro');

/** Adds NativeWind to a Metro configuration, with the Tailwind file of the working directory. */
module.exports = function withStyles(metroConfig) {
  return withNativeWind(metroConfig, {
    input: require.resolve('../global.css'),
    // NativeWind's default of 14 would make every size smaller than Tailwind documents.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
