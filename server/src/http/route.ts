import type { IRouter, Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { assertNotSuspended, type Caller } from '../lib/caller.ts';
import type { ErrorCode } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { parseInput } from '../lib/validation.ts';
import { authenticateRequest, type Access, type CallerByAccess } from './authentication.ts';
import { getClientNetwork } from './clientNetwork.ts';
import { readJsonBody, readMultipartBody } from './requestBody.ts';
import { runWithinUserLimits, type UserLimits } from './userLimits.ts';

/** One declaration yields a route's validation, its handler's types and its OpenAPI operation. */
export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/verify/:publicId`. */
  path: string;
  access: RouteAccess;
  /** Otherwise a suspended company's admins can call only its GET routes. */
  allowsSuspendedCompany?: true;
  /** Counted per client network, before any other work. */
  rateLimit?: RateLimit;
  /** Checked after authentication, before the body is read. */
  userLimits?: UserLimits;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Makes the body multipart instead of JSON. */
  maxFileBytes?: number;
  /** Defaults to 200. */
  status?: 201 | 202 | 204;
  /** The handler's result is parsed through it, so an undeclared field is never sent. */
  response?: Result;
  /** The content type of a response that the handler streams itself. */
  streamedContentType?: string;
  /** The codes that the handler throws, beyond those that the fields above imply. */
  errors?: ErrorCode[];
  handle(input: {
    context: Context;
    caller: CallerByAccess[RouteAccess];
    params: z.output<Params>;
    query: z.output<Query>;
    body: z.output<Body>;
    request: Request;
    response: Response;
  }): Promise<z.input<Result>>;
}

export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(route: Route<RouteAccess, Params, Query, Body, Result>): Route {
  return route;
}

export function refusesSuspendedCompany(route: Route): boolean {
  return route.access === 'admin' && route.method !== 'get' && !route.allowsSuspendedCompany;
}

function readBody(route: Route, request: Request, response: Response): Promise<unknown> {
  return route.maxFileBytes
    ? readMultipartBody(request, response, route.maxFileBytes)
    : readJsonBody(request, response);
}

async function sendResult(
  context: Context,
  route: Route,
  { caller, request, response }: { caller?: Caller; request: Request; response: Response },
): Promise<void> {
  const params = route.params ? parseInput(route.params, request.params) : {};
  const query = route.query ? parseInput(route.query, request.query) : {};
  const body = route.body && parseInput(route.body, await readBody(route, request, response));

  const result = await route.handle({ context, caller, params, query, body, request, response });

  if (route.streamedContentType) return;
  response.status(route.status ?? 200);
  if (route.response) response.json(route.response.parse(result));
  else response.end();
}

export function mountRoute(router: IRouter, context: Context, route: Route): void {
  router[route.method](route.path, async (request, response) => {
    if (route.rateLimit) {
      await context.rateLimiter.consumePoint(route.rateLimit, getClientNetwork(request));
    }
    const caller = await authenticateRequest(context, request, route.access);
    if (caller && refusesSuspendedCompany(route)) assertNotSuspended(caller);

    const respond = (): Promise<void> => sendResult(context, route, { caller, request, response });
    if (!route.userLimits || !caller) return respond();
    const usage = { limits: route.userLimits, userId: caller.user.id, response };
    return runWithinUserLimits(context, usage, respond);
  });
}
