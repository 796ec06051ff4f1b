import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import { getSocketHost } from './lib/socketAddress.ts';

const httpUrl = z.url({ protocol: /^https?$/ });
const originUrl = httpUrl.refine((url) => URL.parse(url)?.pathname === '/', 'Expected no path');

function isSocketAddress(text: string): boolean {
  return isIP(getSocketHost(text) ?? '') !== 0;
}

/** A socket's URL has a user but no host, which the driver accepts and `URL` does not. */
function isDatabaseUrl(text: string): boolean {
  return /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@localhost/'));
}

const configSchema = z
  .object({
    DATABASE_URL: z.string().trim().refine(isDatabaseUrl, 'Expected a postgres:// URL'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: originUrl,
    AUTH_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SUPPORT_EMAIL: z.email(),
    MEDIA_DIRECTORY: z.string(),
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DNS_SERVER: z.string().refine(isSocketAddress, 'Expected address:port').optional(),
    IOS_APP_URL: httpUrl.optional(),
    ANDROID_APP_URL: httpUrl.optional(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    usesHttps: new URL(variables.PUBLIC_URL).protocol === 'https:',
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    dnsServer: variables.DNS_SERVER,
    iosAppUrl: variables.IOS_APP_URL,
    androidAppUrl: variables.ANDROID_APP_URL,
  }));

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new Error(`Invalid configuration\n${problems.join('\n')}`);
  }
  return result.data;
}
