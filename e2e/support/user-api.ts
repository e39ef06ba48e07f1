import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { sendJson, type TestUser } from './simulator';

/** Calls the API as `user`, to arrange data and to read results that the screen does not show. */
export class UserApi {
  constructor(
    private readonly request: APIRequestContext,
    private readonly user: TestUser,
  ) {}

  get<Reply>(path: string): Promise<Reply> {
    return this.send('GET', path);
  }

  post<Reply>(path: string, data: object = {}): Promise<Reply> {
    return this.send('POST', path, data);
  }

  send<Reply>(method: string, path: string, data?: object): Promise<Reply> {
    const headers = { Authorization: `Bearer ${this.user.accessToken}`, 'Idempotency-Key': randomUUID() };
    return sendJson(this.request, method, path, { data, headers });
  }

  /** The balance of the user's main account. */
  async getBalanceCents(): Promise<number | undefined> {
    const { items } = await this.get<{ items: { id: string; balanceCents: number }[] }>('/accounts');
    return items.find((account) => account.id === this.user.mainAccountId)?.balanceCents;
  }
}
