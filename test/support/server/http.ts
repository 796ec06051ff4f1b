import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A string `body` is sent as HTML and any other value as JSON. */
export type HttpResponse = {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
};

export async function readBody(request: IncomingMessage): Promise<unknown> {
  const contentType = request.headers['content-type'];
  if (!contentType) return undefined;
  const bytes = new Uint8Array(await buffer(request));
  const content = new Response(bytes, { headers: { 'Content-Type': contentType } });
  return contentType.startsWith('multipart/') ? content.formData() : content.json();
}

export function sendResponse(response: ServerResponse, { status, body, headers }: HttpResponse) {
  const isHtml = typeof body === 'string';
  response.writeHead(status, {
    'Content-Type': isHtml ? 'text/html' : 'application/json',
    Connection: 'close',
    ...headers,
  });
  response.end(isHtml ? body : JSON.stringify(body));
}
