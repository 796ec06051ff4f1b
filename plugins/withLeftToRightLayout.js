const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The app's text is English. On a phone set to a right-to-left language, Android would still
// mirror every row, including the digit boxes of a sign-in code.
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

module.exports = withLeftToRightLayout;
