import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://sentby@database.test/sentby',
  PUBLIC_URL: 'https://sentby.test',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'Sentby <no-reply@sentby.test>',
  SUPPORT_EMAIL: 'support@sentby.test',
  MEDIA_DIRECTORY: '/var/lib/sentby',
};

function loadConfigWith(variables) {
  return loadConfig({ ...REQUIRED_VARIABLES, ...variables });
}

describe('loadConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      trustedProxyCount: 0,
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => loadConfigWith({ [name]: undefined })).toThrow(name);
  });

  it.each([
    ['DATABASE_URL', 'mysql://database.test/sentby'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'sentby.test'],
    ['PUBLIC_URL', 'https://company.test/sentby'],
    ['AUTH_SECRET', 'x'.repeat(31)],
    ['SMTP_URL', 'https://mail.test'],
    ['MAIL_FROM', 'Sentby'],
    ['SUPPORT_EMAIL', 'support'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'verbose'],
    ['DNS_SERVER', 'dns.test:53'],
    ['DNS_SERVER', '127.0.0:53'],
    ['IOS_APP_URL', 'javascript:alert(1)'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadConfigWith({ [name]: value })).toThrow(name);
  });

  it.each(['AUTH_SECRET', 'DATABASE_URL', 'SMTP_URL'])('does not quote an invalid %s', (name) => {
    expect(() => loadConfigWith({ [name]: 'confidential' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('confidential') }),
    );
  });

  it.each(['127.0.0.1', '127.0.0.1:5353', '[::1]:5353'])('accepts DNS_SERVER %s', (dnsServer) => {
    expect(loadConfigWith({ DNS_SERVER: dnsServer }).dnsServer).toBe(dnsServer);
  });

  it.each([
    'postgres://sentby:password@/sentby?host=/run/postgresql',
    'postgresql:///sentby?host=/run/postgresql',
    'postgres://sentby@%2Frun%2Fpostgresql/sentby',
  ])('accepts the socket URL %s', (databaseUrl) => {
    expect(loadConfigWith({ DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
  });

  it('treats an empty optional variable as unset', () => {
    expect(loadConfigWith({ IOS_APP_URL: '', PORT: '' })).toEqual(loadConfig(REQUIRED_VARIABLES));
  });

  it('ignores a trailing slash in PUBLIC_URL', () => {
    expect(loadConfigWith({ PUBLIC_URL: 'https://sentby.test/' }).publicUrl).toBe(
      'https://sentby.test',
    );
  });
});
