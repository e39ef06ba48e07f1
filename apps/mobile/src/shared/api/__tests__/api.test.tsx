import { QueryClientProvider } from '@tanstack/react-query';
import { Refusal } from '@test/fake-api/define';
import { fakeApi } from '@test/fake-api/server';
import { createFakeServices, createMemoryStorage } from '@test/fake-services';
import { act, renderHook } from '@testing-library/react-native';

import { api, queryClient, useApiMutation } from '@/shared/api';
import { validateApiUrl } from '@/shared/api/api-url';
import { configureApiClient } from '@/shared/api/http-client';
import { getSession, restoreSession, saveSession } from '@/shared/session/session-store';

const unauthenticated = new Refusal(401, 'unauthenticated', 'Sua sessão terminou.');
const { crashReporter } = createFakeServices();

const getIdempotencyKeys = () => fakeApi.getIdempotencyKeys('patch', '/me');

beforeEach(async () => {
  configureApiClient('https://api.test', crashReporter);
  await restoreSession(createMemoryStorage());
  await saveSession({ userId: 'user', accessToken: 'access-token', refreshToken: 'refresh-token' });
});

describe('api', () => {
  it('sends the token, the language and an idempotency key', async () => {
    await api.get('/me');

    expect(fakeApi.getRequests('get', '/me')[0].headers).toMatchObject({
      Authorization: 'Bearer access-token',
      'Accept-Language': 'pt-BR',
      'Idempotency-Key': expect.stringMatching(/^[0-9a-f-]{36}$/),
    });
  });

  it('repeats a request with the same key after refreshing the token', async () => {
    fakeApi.failNext('patch', '/me', unauthenticated);

    await api.patch('/me', { body: { language: 'en' } });

    const [first, second] = fakeApi.getRequests('patch', '/me');
    expect(second.headers).toEqual({ ...first.headers, Authorization: 'Bearer refreshed-access-token' });
  });

  it('refreshes once for concurrent requests', async () => {
    fakeApi.failNext('get', '/me', unauthenticated);
    fakeApi.failNext('get', '/accounts', unauthenticated);

    await Promise.all([api.get('/me'), api.get('/accounts')]);

    expect(fakeApi.getRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it('keeps the session when the refresh gets no response', async () => {
    fakeApi.failNext('get', '/me', unauthenticated);
    fakeApi.failNext('post', '/auth/refresh', 'timeout');

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'network' });

    expect(getSession()).not.toBeNull();
  });

  it('does not repeat a wrong SMS code as an expired token', async () => {
    const request = api.post('/auth/verify', { body: { phone: '+5511987654321', code: '000000' } });

    await expect(request).rejects.toMatchObject({ code: 'wrong_code' });

    expect(fakeApi.getRequests('post', '/auth/verify')).toHaveLength(1);
  });

  it('records only the route template, status and code of a failure', async () => {
    await api.get('/payments/{idempotency_key}', { path: { idempotency_key: 'secret' } }).catch(() => undefined);

    expect(crashReporter.recordFailedRequest).toHaveBeenLastCalledWith({
      route: '/payments/{idempotency_key}',
      status: 404,
      code: 'not_found',
    });
  });
});

describe('useApiMutation', () => {
  async function mutateTwice() {
    const { result } = renderHook(
      () => useApiMutation({ mutationFn: (body, idempotencyKey) => api.patch('/me', { body, idempotencyKey }) }),
      { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
    );
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await act(() => result.current.mutateAsync({ language: 'en' }).catch(() => undefined));
    }
  }

  it.each([
    ['reuses the key after a timeout', 'timeout', 1],
    ['reuses the key after a server error', 'serverError', 1],
    ['takes a new key after a refusal', new Refusal(409, 'conflict', ''), 2],
  ] as const)('%s', async (_name, failure, expectedKeyCount) => {
    fakeApi.failNext('patch', '/me', failure);

    await mutateTwice();

    expect(new Set(getIdempotencyKeys()).size).toBe(expectedKeyCount);
  });

  it('takes a new key after a success', async () => {
    await mutateTwice();

    expect(new Set(getIdempotencyKeys()).size).toBe(2);
  });
});

describe('validateApiUrl', () => {
  it('refuses HTTP in a release build', () => {
    expect(() => validateApiUrl('http://api.test', { requiresHttps: true })).toThrow('must use HTTPS');
  });

  it('accepts HTTP in a development build', () => {
    expect(validateApiUrl('http://api.test', { requiresHttps: false })).toBe('http://api.test');
  });

  it('names the missing setting', () => {
    expect(() => validateApiUrl(undefined, { requiresHttps: true })).toThrow('API_URL');
  });
});
