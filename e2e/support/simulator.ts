import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './environment';

type UserOptions = { name?: string; status?: 'approved' | 'pending_review'; balanceCents?: number };

export type TestUser = {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  cpf: string;
  pin: string;
  mainAccountId: string;
  accessToken: string;
  refreshToken: string;
};

export type OperatorLogin = { email: string; password: string; totp: string };

/** Sends JSON and returns the parsed reply. Any status other than 2xx fails the test. */
export async function sendJson<Reply>(
  request: APIRequestContext,
  method: string,
  path: string,
  options: { data?: object; headers?: Record<string, string> } = {},
): Promise<Reply> {
  const response = await request.fetch(API_URL + path, { method, ...options });
  const body = await response.text();
  if (!response.ok()) {
    throw new Error(`${method} ${path} returned status=${response.status()} body=${body}`);
  }
  return JSON.parse(body || 'null');
}

/** Plays the outside world through the routes behind the simulator page. */
export class Simulator {
  constructor(private readonly request: APIRequestContext) {}

  get<Reply>(path: string): Promise<Reply> {
    return sendJson(this.request, 'GET', `/simulator${path}`);
  }

  post<Reply>(path: string, data: object = {}): Promise<Reply> {
    return sendJson(this.request, 'POST', `/simulator${path}`, { data });
  }

  /** Registers a user with a new phone and CPF; approved and with no balance unless `options` says otherwise. */
  createUser(options: UserOptions = {}): Promise<TestUser> {
    return this.post('/users', options);
  }

  /** Opens a session for an existing user, such as a seeded one. */
  signIn(phone: string): Promise<TestUser> {
    return this.post('/sessions', { phone });
  }

  async approveUser(phone: string): Promise<void> {
    await this.post('/users/approvals', { phone });
  }

  async getSmsCode(phone: string): Promise<string> {
    const { code } = await this.get<{ code: string }>(`/sms-code?phone=${encodeURIComponent(phone)}`);
    return code;
  }

  /** Runs every periodic task once, and returns when they have finished. */
  async runPeriodicTasks(): Promise<void> {
    await this.post('/tasks');
  }
}
