import type { Method, PathParameters, QueryParameters, RequestBody, ResponseBody, Route } from '@/shared/api/types';

export interface FakeRequest<M extends Method = Method, R extends Route<M> = Route<M>> {
  path: PathParameters<M, R>;
  query: NonNullable<QueryParameters<M, R>>;
  body: RequestBody<M, R>;
  /** The fields of a multipart request. */
  form: Record<string, string>;
  headers: Record<string, string>;
}

export type Responder<M extends Method, R extends Route<M>> = (
  request: FakeRequest<M, R>,
) => ResponseBody<M, R> | Promise<ResponseBody<M, R>>;

export interface Handler {
  method: Method;
  route: string;
  respond(request: object): unknown;
}

export function defineHandler<M extends Method, R extends Route<M>>(
  method: M,
  route: R,
  respond: Responder<M, R>,
): Handler {
  return { method, route, respond };
}

/** Thrown by a handler to respond with the server's error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  get body() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

const stateResetters: (() => void)[] = [];

/** Creates mutable fake-server state that returns to its initial value before each test. */
export function defineState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState();
  stateResetters.push(() => Object.assign(state, createInitialState()));
  return state;
}

export function resetStates(): void {
  stateResetters.forEach((resetState) => resetState());
}

export function getItemOrRefuse<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal(404, 'not_found', 'Não encontramos o que você procura.');
  return item;
}

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}
