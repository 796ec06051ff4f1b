import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorBodySchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '../lib/errors.ts';
import { refusesSuspendedCompany, type Route } from './route.ts';

type Responses = RouteConfig['responses'];

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = ['internal_error', 'database_unavailable', ...(route.errors ?? [])];
  if (route.params || route.query || route.body) codes.push('validation_failed');
  if (route.body) codes.push('payload_too_large');
  if (route.access !== 'public') codes.push('unauthenticated');
  if (route.access === 'admin') codes.push('company_not_found');
  if (refusesSuspendedCompany(route)) codes.push('company_suspended');
  if (route.rateLimit || route.userLimits?.rate) codes.push('rate_limited');
  if (route.userLimits) codes.push('server_busy');
  return codes;
}

function describeErrorResponses(route: Route): Responses {
  const codes = listErrorCodes(route);
  const responses: Responses = {};
  for (const status of codes.map((code) => STATUS_BY_ERROR_CODE[code])) {
    responses[status] = {
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      content: { 'application/json': { schema: errorBodySchema } },
    };
  }
  return responses;
}

function describeSuccessResponse({ response, streamedContentType }: Route): Responses[string] {
  const description = 'Success';
  if (streamedContentType) {
    return { description, content: { [streamedContentType]: { schema: z.string() } } };
  }
  return { description, content: response && { 'application/json': { schema: response } } };
}

function describeRoute(route: Route): RouteConfig {
  const bodyContentType = route.maxFileBytes ? 'multipart/form-data' : 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && {
        required: true,
        content: { [bodyContentType]: { schema: route.body } },
      },
    },
    responses: {
      [route.status ?? 200]: describeSuccessResponse(route),
      ...describeErrorResponses(route),
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sentby API', version: '1.1.0' },
  });
}
