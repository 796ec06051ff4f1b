import createConfig from '@/app.config';
import { expo as config } from '@/app.json';

function createConfigWith(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

it('takes both build numbers from BUILD_NUMBER', () => {
  expect(createConfigWith({ BUILD_NUMBER: '42' })).toMatchObject({
    ios: { buildNumber: '42' },
    android: { versionCode: 42 },
  });
});

it.each(['0', '1.1.0', 'latest'])('rejects the BUILD_NUMBER %s', (buildNumber) => {
  expect(() => createConfigWith({ BUILD_NUMBER: buildNumber })).toThrow(/positive integer/);
});

it("omits Sentry's plugin without a token", () => {
  expect(createConfigWith({}).plugins).toEqual(config.plugins);
});

it("adds Sentry's plugin with a token, which stays out of its options", () => {
  const { plugins } = createConfigWith({
    SENTRY_AUTH_TOKEN: 'token',
    SENTRY_ORG: 'example',
    SENTRY_PROJECT: 'sentby',
  });

  expect(plugins).toContainEqual([
    '@sentry/react-native/expo',
    { organization: 'example', project: 'sentby' },
  ]);
});
