import { readFileSync } from 'node:fs';
import path from 'node:path';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/lib/api/schema';

import { generateClientAddress } from './randomValues';
import { getUrl } from './urls';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** Has its own client address, so that arranging data uses none of the test's rate limits. */
export function createApiClient(accessToken?: string): ApiClient {
  return createClient<paths>({
    baseUrl: getUrl('server'),
    headers: {
      'X-Forwarded-For': generateClientAddress(),
      Authorization: accessToken && `Bearer ${accessToken}`,
    },
  });
}

/** Returns the body of a successful response, and throws for any other. */
export async function requireSuccess<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

export function createUploadOptions(filePath: string): {
  body: { file: string };
  bodySerializer: () => FormData;
} {
  const form = new FormData();
  form.append('file', new File([readFileSync(filePath)], path.basename(filePath)));
  return { body: { file: filePath }, bodySerializer: () => form };
}
