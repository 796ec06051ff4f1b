import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ErrorBody, RepresentativeAuthorization, User } from '@/lib/api/types';

import { buildAuthorization, buildUser, PASSWORD } from './factories';
import { createAccountHandlers } from './server/accountHandlers';
import { createAuthHandlers } from './server/authHandlers';
import { createAuthorizationHandlers } from './server/authorizationHandlers';
import { readBody, sendResponse, type HttpResponse } from './server/http';
import { HttpError, matchRoute, type ReceivedRequest, type Route } from './server/routing';
import { ServerState } from './server/state';
import { createVerificationHandlers } from './server/verificationHandlers';

/** `disconnect` drops the connection before the request is handled, and `lose_response` after. */
type Fault = HttpResponse | 'disconnect' | 'lose_response';
type ErrorOptions = { fieldErrors?: ErrorBody['field_errors']; retryAfterSeconds?: number };

/** An in-memory implementation of the routes that the app calls, served over loopback HTTP. */
export class ApiServer {
  url = '';
  state = new ServerState();
  /** While false, every connection is dropped. */
  isReachable = true;
  private requests: ReceivedRequest[] = [];
  private readonly faults = new Map<Route, Fault>();
  private readonly deferrals = new Map<Route, Promise<void>>();
  private readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch((error) => {
      if (error instanceof HttpError) sendResponse(response, error);
      else if (!response.destroyed) throw error;
    });
  });

  async start() {
    this.state = new ServerState();
    this.isReachable = true;
    this.requests = [];
    this.clearFaults();
    await new Promise<void>((resolve) => this.httpServer.listen(0, '127.0.0.1', resolve));
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop() {
    await new Promise((resolve) => this.httpServer.close(resolve).closeAllConnections());
  }

  addUser(overrides?: Partial<User>) {
    const user = buildUser(overrides);
    this.state.users.push(user);
    this.state.passwordsByEmail.set(user.email, PASSWORD);
    return user;
  }

  /** Returns the stored object, so a test can change it between requests. */
  addAuthorization(overrides?: Partial<RepresentativeAuthorization>) {
    const authorization = buildAuthorization(overrides);
    this.state.authorizations.push(authorization);
    return authorization;
  }

  getRequests(route: Route) {
    return this.requests.filter((request) => request.route === route);
  }

  injectFault(route: Route, fault: Fault) {
    this.faults.set(route, fault);
  }

  injectError(route: Route, status: number, code: ErrorBody['code'], options: ErrorOptions = {}) {
    this.injectFault(route, {
      status,
      body: { code, message: code, field_errors: options.fieldErrors } satisfies ErrorBody,
      headers: options.retryAfterSeconds ? { 'Retry-After': `${options.retryAfterSeconds}` } : {},
    });
  }

  /** Leaves requests to `route` unanswered until the returned function is called. */
  deferResponses(route: Route) {
    let release = () => {};
    this.deferrals.set(route, new Promise((resolve) => (release = resolve)));
    return release;
  }

  clearFaults() {
    this.faults.clear();
    this.deferrals.clear();
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse) {
    const handlers = {
      ...createVerificationHandlers(this.state),
      ...createAuthHandlers(this.state),
      ...createAccountHandlers(this.state),
      ...createAuthorizationHandlers(this.state),
    } as Record<Route, (request: ReceivedRequest) => unknown>;
    const request = {
      ...matchRoute(Object.keys(handlers) as Route[], `${message.method} ${message.url}`),
      body: await readBody(message),
      accessToken: message.headers.authorization?.replace('Bearer ', ''),
    };
    this.requests.push(request);
    await this.deferrals.get(request.route);

    const fault = this.isReachable ? this.faults.get(request.route) : 'disconnect';
    if (fault === 'disconnect') return response.destroy();
    if (typeof fault === 'object') return sendResponse(response, fault);
    const body = handlers[request.route](request);
    if (fault === 'lose_response') return response.destroy();
    sendResponse(response, { status: body === undefined ? 204 : 200, body });
  }
}

/** Returns a server that starts empty, on a new port, for each test in the file. */
export function setUpApiServer() {
  const server = new ApiServer();
  beforeEach(() => server.start());
  afterEach(() => server.stop());
  return server;
}
