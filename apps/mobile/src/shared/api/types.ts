import type { FormDataFile } from '@/services';

import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route templates that accept `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R] extends Record<M, object> ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

type Content<O, MediaType extends string> = O extends { requestBody?: infer RequestBody }
  ? NonNullable<RequestBody> extends { content: Record<MediaType, infer Body> }
    ? [NonNullable<RequestBody>] extends [never]
      ? undefined
      : Body
    : undefined
  : undefined;

type Parameter<O, Location extends string> = O extends { parameters: infer Parameters }
  ? Parameters[Location & keyof Parameters]
  : undefined;

export type PathParameters<M extends Method, R extends Route<M>> = Parameter<Operation<M, R>, 'path'>;
export type QueryParameters<M extends Method, R extends Route<M>> = Parameter<Operation<M, R>, 'query'>;
export type RequestBody<M extends Method, R extends Route<M>> = Content<Operation<M, R>, 'application/json'>;

export type FormValue = string | boolean | FormDataFile | null | undefined;
type Form<Fields> = Fields extends object ? { [Name in keyof Fields]: FormValue } : undefined;

type ResponseContent<Response> = Response extends { content: infer Media } ? Media[keyof Media] : undefined;

export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: infer Responses }
    ? ResponseContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** A property that may be left out when its value may be undefined. */
export type Field<Name extends string, Value> = undefined extends Value
  ? Partial<Record<Name, Value>>
  : Record<Name, Value>;

export interface RequestSettings {
  /** Defaults to a new key. Pass the same key to repeat a request safely. */
  idempotencyKey?: string;
  responseType?: 'json' | 'text' | 'arraybuffer';
  signal?: AbortSignal;
}

export type RequestOptions<M extends Method, R extends Route<M>> = RequestSettings &
  Field<'path', PathParameters<M, R>> &
  Field<'query', QueryParameters<M, R>> &
  Field<'body', RequestBody<M, R>> &
  Field<'form', Form<Content<Operation<M, R>, 'multipart/form-data'>>>;

export interface UntypedRequestOptions extends RequestSettings {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: Record<string, FormValue>;
}
