import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Method, Route } from '@/shared/api/types';

import { defineHandler, defineState, type Handler, Refusal, type Responder } from './define';

/** `timeout` never reaches the handler; `lostResponse` runs it and then times out. */
type Failure = Refusal | 'timeout' | 'lostResponse' | 'serverError';

interface RecordedRequest {
  method: Method;
  route: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  form: Record<string, string>;
  headers: Record<string, string>;
}

const defaultHandlers: Handler[] = [];

const server = defineState(() => ({
  isReachable: true,
  overrides: [] as Handler[],
  requests: [] as RecordedRequest[],
  failures: new Map<string, Failure>(),
  nextFailures: new Map<string, Failure>(),
  delays: new Map<string, Promise<void>>(),
  responsesByKey: new Map<string, unknown>(),
}));

const getEndpoint = (method: Method, route: string) => `${method} ${route}`;
const countParameters = (handler: Handler) => handler.route.split('{').length;

function matchRoute(route: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  const parameters = Object.entries(match?.groups ?? {});
  return match && Object.fromEntries(parameters.map(([name, value]) => [name, decodeURIComponent(value)]));
}

function findHandler(method: string | undefined, url: string): Handler | undefined {
  return [...server.overrides, ...defaultHandlers]
    .filter((handler) => handler.method === method && matchRoute(handler.route, url))
    .sort((first, second) => countParameters(first) - countParameters(second))[0];
}

function readRequest({ method, route }: Handler, config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    method,
    route,
    path: matchRoute(route, config.url ?? '') ?? {},
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    form: config.data instanceof FormData ? Object.fromEntries([...config.data].map(toFormEntry)) : {},
    headers: Object.fromEntries(Object.entries(config.headers).map(toFormEntry)),
  };
}

function toFormEntry([name, value]: [string, unknown]): [string, string] {
  return [name, String(value)];
}

async function respondOnce(handler: Handler, request: RecordedRequest): Promise<unknown> {
  const key = request.headers['Idempotency-Key'];
  if (!key) throw new Refusal(422, 'invalid_input', 'Idempotency-Key is missing');
  if (!server.responsesByKey.has(key)) server.responsesByKey.set(key, await handler.respond(request));
  return server.responsesByKey.get(key);
}

function consumeFailure(endpoint: string): Failure | undefined {
  const failure = server.nextFailures.get(endpoint) ?? server.failures.get(endpoint);
  server.nextFailures.delete(endpoint);
  return failure;
}

async function processRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
  if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const handler = findHandler(config.method, config.url ?? '');
  if (!handler) throw new Refusal(404, 'not_found', `No fake handler for ${config.method} ${config.url}`);

  const request = readRequest(handler, config);
  const endpoint = getEndpoint(handler.method, handler.route);
  server.requests.push(request);
  await server.delays.get(endpoint);

  const failure = consumeFailure(endpoint);
  if (!failure) return respondOnce(handler, request);
  if (failure instanceof Refusal) throw failure;
  if (failure === 'serverError') throw new Refusal(500, 'internal_error', 'Algo deu errado do nosso lado.');
  if (failure === 'lostResponse') await respondOnce(handler, request).catch(() => undefined);
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return { config, status, statusText: '', headers: {}, data };
}

/** An axios adapter that responds from the registered handlers. */
export async function handleAxiosRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  try {
    return buildResponse(config, 200, await processRequest(config));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const response = buildResponse(config, error.status, error.body);
    throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  }
}

export function registerHandlers(handlers: Handler[]): void {
  defaultHandlers.push(...handlers);
}

/** Controls the fake server. Every change is undone before the next test. */
export const fakeApi = {
  /** Replaces a route's handler. */
  on<M extends Method, R extends Route<M>>(method: M, route: R, respond: Responder<M, R>): void {
    server.overrides.unshift(defineHandler(method, route, respond));
  },

  /** Fails every request to the route until the returned function is called. */
  fail<M extends Method>(method: M, route: Route<M>, failure: Failure = 'serverError'): () => void {
    server.failures.set(getEndpoint(method, route), failure);
    return () => void server.failures.delete(getEndpoint(method, route));
  },

  failNext<M extends Method>(method: M, route: Route<M>, failure: Failure = 'serverError'): void {
    server.nextFailures.set(getEndpoint(method, route), failure);
  },

  /** Holds every response of the route until the returned function is called. */
  delay<M extends Method>(method: M, route: Route<M>): () => void {
    let release: () => void;
    server.delays.set(getEndpoint(method, route), new Promise((resolve) => (release = resolve)));
    return () => release();
  },

  getRequests<M extends Method>(method: M, route: Route<M>): RecordedRequest[] {
    return server.requests.filter((request) => request.method === method && request.route === route);
  },

  getRequestBodies<M extends Method>(method: M, route: Route<M>): unknown[] {
    return fakeApi.getRequests(method, route).map(({ body }) => body);
  },

  getIdempotencyKeys<M extends Method>(method: M, route: Route<M>): unknown[] {
    return fakeApi.getRequests(method, route).map(({ headers }) => headers['Idempotency-Key']);
  },

  setReachable(isReachable: boolean): void {
    server.isReachable = isReachable;
  },
};
