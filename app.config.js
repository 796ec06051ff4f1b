// Adds the values that differ between builds to app.json. docs/phone.md lists the variables.

function getBuildNumber() {
  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, but is "${buildNumber}"`);
  }
  return buildNumber;
}

// The upload reads the token from the environment. As an option, it would be written to a file.
function getSentryPlugins() {
  if (!process.env.SENTRY_AUTH_TOKEN) return [];
  const options = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  };
  return [['@sentry/react-native/expo', options]];
}

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, buildNumber: getBuildNumber(), appleTeamId: process.env.APPLE_TEAM_ID },
  android: { ...config.android, versionCode: Number(getBuildNumber()) },
  plugins: [...config.plugins, ...getSentryPlugins()],
});
