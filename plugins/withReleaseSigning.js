const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_STATEMENT = "apply from: '../../plugins/releaseSigning.gradle'";

// Expo's template signs the Android release with the debug key, which is public.
function withReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(APPLY_STATEMENT)) {
      gradleConfig.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return gradleConfig;
  });
}

module.exports = withReleaseSigning;
