import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './apiError';
import { setConnected } from './connection';
import type { paths } from './schema';
import type { ErrorBody } from './types';

export const REQUEST_TIMEOUT_MS = 8000;

type CallInit = {
  signal: AbortSignal;
  headers: Record<string, string>;
};

type CallResult<Data> = {
  data?: Data;
  error?: unknown;
  response: Response;
};

/** Calls one route. `init` carries the timeout and the access token, so it must be passed on. */
export type ApiCall<Data> = (client: Client<paths>, init: CallInit) => Promise<CallResult<Data>>;

export type RequestOptions = {
  accessToken?: string;
  timeoutMs?: number;
};

export type ApiClient = {
  /** Resolves to the response body, and rejects only with an `ApiError`. */
  request<Data>(call: ApiCall<Data>, options?: RequestOptions): Promise<Data>;
};

export function createApiClient(baseUrl: string): ApiClient {
  const client = createClient<paths>({ baseUrl, credentials: 'omit' });
  // Any response proves a connection, even while NetInfo reports none.
  client.use({ onResponse: () => setConnected(true) });

  async function request<Data>(
    call: ApiCall<Data>,
    { accessToken, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<Data> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const init: CallInit = {
      signal: controller.signal,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    };

    const { data, error, response } = await call(client, init)
      .catch((cause: unknown) => {
        throw controller.signal.aborted
          ? new ApiError('timeout', `No response within ${timeoutMs} ms`)
          : createTransportError(cause);
      })
      .finally(() => clearTimeout(timer));

    if (!response.ok) throw createResponseError(response, error);
    return data as Data;
  }

  return { request };
}

function createTransportError(cause: unknown): ApiError {
  return cause instanceof SyntaxError
    ? new ApiError('unexpected_response', 'The response body is not JSON')
    : new ApiError('network_error', String(cause));
}

function createResponseError(response: Response, body: unknown): ApiError {
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  if (isErrorBody(body)) {
    return new ApiError(body.code, body.message, {
      fieldErrors: body.field_errors,
      retryAfterSeconds,
    });
  }
  const code = response.status === 429 ? 'rate_limited' : 'unexpected_response';
  return new ApiError(code, `Status ${response.status} without an error body`, {
    retryAfterSeconds,
  });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
