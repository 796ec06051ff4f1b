import { ApiError, hasErrorCode } from './apiError';
import type { ErrorBody } from './types';

const READ_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 90_000;

async function parseError(response: Response): Promise<ApiError> {
  const body: ErrorBody | null = await response.json().catch(() => null);
  if (!body?.code) {
    const message = `Response with status ${response.status} has no error code`;
    return new ApiError({ code: 'unexpected_response', message });
  }
  return new ApiError(body, Number(response.headers.get('Retry-After')) || undefined);
}

/** The timeout ends with the response headers, so it never interrupts a long download. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeoutMs = request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await fetch(request, { signal: AbortSignal.any([request.signal, controller.signal]) });
  } catch {
    throw new ApiError({
      code: 'network_error',
      message: `${request.method} received no response`,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves with a 2xx response and rejects with an ApiError otherwise. */
export async function sendRequest(request: Request): Promise<Response> {
  const response = await fetchWithTimeout(request);
  if (!response.ok) throw await parseError(response);
  return response;
}

export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new ApiError({ code: 'unexpected_response', message: 'Response has no body' });
  }
  return data;
}

/** Like getData. A change that was sent online and got no response may have been applied. */
export async function getChangeResult<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const wasOnline = navigator.onLine;
  try {
    return await getData(call);
  } catch (error) {
    if (!wasOnline || !hasErrorCode(error, 'network_error')) throw error;
    throw new ApiError({ code: 'unknown_outcome', message: error.message });
  }
}

type UploadOptions<Fields> = {
  body: Fields & { file: string };
  bodySerializer: () => FormData;
};

/** The generated types declare a binary field as a string, so `body` holds only the file's name. */
export function createUpload<Fields extends object>(
  file: File,
  fields: Fields,
): UploadOptions<Fields> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, String(value));
  }
  formData.append('file', file);
  return { body: { ...fields, file: file.name }, bodySerializer: () => formData };
}
