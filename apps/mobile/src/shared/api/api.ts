import { sendRequest } from './http-client';
import type { Method, RequestOptions, ResponseBody, Route, UntypedRequestOptions } from './types';

type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

function createMethod<M extends Method>(method: M) {
  // TypeScript cannot resolve RequestOptions<M, R> while R is generic, so `options` is cast.
  return <R extends Route<M>>(route: R, ...[options]: OptionsArgument<RequestOptions<M, R>>) =>
    sendRequest<ResponseBody<M, R>>(method, route, options as UntypedRequestOptions | undefined);
}

/** The server's API, typed by its OpenAPI document. Every call rejects with an `ApiError`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
