import { init } from '@sentry/react-native';

import { startCrashReporting } from '@/lib/device/native/crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

it.each([undefined, ''])('does not start Sentry with DSN %j', (dsn) => {
  startCrashReporting(dsn);

  expect(init).not.toHaveBeenCalled();
});

it('sends no personal data, breadcrumbs or sessions', () => {
  startCrashReporting('https://key@sentry.example/1');

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    }),
  );
});
