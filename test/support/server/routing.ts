import type { paths } from '@/lib/api/schema';
import type { ErrorBody } from '@/lib/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Endpoint = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? { route: `${Uppercase<M>} ${Path}`; operation: paths[Path][M] }
      : never;
  }[Method];
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Body } } ? Body : void;

type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonContent<NonNullable<Body>>
  : never;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** A method and a path from the OpenAPI file, such as `GET /verify/{publicId}`. */
export type Route = Endpoint['route'];

export type ReceivedRequest<Body = unknown> = {
  route: Route;
  params: Record<string, string>;
  body: Body;
  accessToken: string | undefined;
};

export type Handlers = {
  [E in Endpoint as E['route']]?: (
    request: ReceivedRequest<RequestBody<E['operation']>>,
  ) => SuccessBody<E['operation']>;
};

export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: ErrorBody['code']) {
    super(code);
    this.status = status;
    this.body = { code, message: code };
  }
}

export function matchRoute(routes: Route[], requestLine: string) {
  for (const route of routes) {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new HttpError(404, 'route_not_found');
}
