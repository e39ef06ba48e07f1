import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { CrashReporter } from '@/services';
import { getLanguage } from '@/shared/i18n';
import { clearSession, getSession, updateSession } from '@/shared/session/session-store';

import { toApiError } from './errors';
import type { FormValue, Method, ResponseBody, UntypedRequestOptions } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;
/** On these routes a 401 refers to an SMS code or a verification token, not to the session. */
const PUBLIC_ROUTES = ['/auth/code', '/auth/verify', '/auth/pin', '/registration', '/recovery'];

// `indexes: null` repeats the name of a list parameter, as Flask reads it.
export const httpClient = createAxios({ paramsSerializer: { indexes: null } });

let crashReporter: CrashReporter | undefined;
let activeRefresh: Promise<void> | undefined;

export function configureApiClient(apiUrl: string, reporter: CrashReporter): void {
  httpClient.defaults.baseURL = apiUrl;
  crashReporter = reporter;
}

export function getApiUrl(): string {
  return httpClient.getUri();
}

function buildUrl(route: string, path: UntypedRequestOptions['path'] = {}): string {
  return route.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(String(path[name])));
}

function buildFormData(form: Record<string, FormValue>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(form)) {
    if (value === undefined || value === null) continue;
    // React Native's FormData takes a file descriptor where the DOM's types expect a Blob.
    formData.append(name, typeof value === 'object' ? (value as Blob) : String(value));
  }
  return formData;
}

async function sendOnce<Body>(
  method: Method,
  route: string,
  options: UntypedRequestOptions,
  token: string | undefined,
): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({
      method,
      url: buildUrl(route, options.path),
      params: options.query,
      data: options.form ? buildFormData(options.form) : options.body,
      responseType: options.responseType,
      signal: options.signal,
      timeout: options.form ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      headers: {
        'Accept-Language': getLanguage(),
        'Idempotency-Key': options.idempotencyKey ?? randomUUID(),
        ...(options.form && { 'Content-Type': 'multipart/form-data' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    crashReporter?.recordFailedRequest({ route, status: error.status, code: error.code });
    throw error;
  }
}

async function exchangeRefreshToken(): Promise<void> {
  const refreshToken = getSession()?.refreshToken;
  const isSameSession = () => getSession()?.refreshToken === refreshToken;
  try {
    type Tokens = ResponseBody<'post', '/auth/refresh'>;
    const { accessToken } = await sendOnce<Tokens>('post', '/auth/refresh', {}, refreshToken);
    if (isSameSession()) await updateSession({ accessToken });
  } catch (error) {
    if (toApiError(error).status === 401 && isSameSession()) await clearSession();
    throw error;
  }
}

/** Concurrent callers share one refresh. A revoked refresh token ends the session. */
export function refreshAccessToken(): Promise<void> {
  activeRefresh ??= exchangeRefreshToken().finally(() => {
    activeRefresh = undefined;
  });
  return activeRefresh;
}

/** Sends a request, and repeats it with the same key after refreshing an expired access token. */
export async function sendRequest<Body>(
  method: Method,
  route: string,
  options: UntypedRequestOptions = {},
): Promise<Body> {
  const keyedOptions = { ...options, idempotencyKey: options.idempotencyKey ?? randomUUID() };
  const accessToken = PUBLIC_ROUTES.includes(route) ? undefined : getSession()?.accessToken;
  try {
    return await sendOnce<Body>(method, route, keyedOptions, accessToken);
  } catch (error) {
    if (!accessToken || toApiError(error).status !== 401) throw error;
    await refreshAccessToken();
    return sendOnce<Body>(method, route, keyedOptions, getSession()?.accessToken);
  }
}
