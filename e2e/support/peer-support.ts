import type { APIRequestContext } from '@playwright/test';

import { Simulator, type TestUser } from './simulator';
import { UserApi } from './user-api';

/** Returns the id of a new request of 12 installments, at the rate that the server quotes. */
export async function createSupportRequest(
  context: APIRequestContext,
  requester: TestUser,
  amountCents: number,
): Promise<string> {
  const api = new UserApi(context, requester);
  const installmentCount = 12;
  const { monthlyRate } = await api.get<{ monthlyRate: string }>(
    `/support/quote?amountCents=${amountCents}&installmentCount=${installmentCount}`,
  );
  const body = { amountCents, installmentCount, monthlyRate, purpose: 'Freezer para a banca', pin: requester.pin };
  const { request } = await api.post<{ request: { id: string } }>('/support/requests', body);
  return request.id;
}

/** Gives each amount from a new supporter. */
export async function fundSupportRequest(
  context: APIRequestContext,
  requestId: string,
  amountsCents: number[],
): Promise<void> {
  for (const amountCents of amountsCents) {
    const supporter = await new Simulator(context).createUser({ balanceCents: amountCents });
    await new UserApi(context, supporter).post('/support/shares', { requestId, amountCents, pin: supporter.pin });
  }
}

/** Adds one request repaid on time to the requester's record. */
export async function repaySupportRequest(context: APIRequestContext, requester: TestUser): Promise<void> {
  const requestId = await createSupportRequest(context, requester, 10_000);
  await fundSupportRequest(context, requestId, [2_500, 2_500, 2_500, 2_500]);
  const body = { amountCents: 10_000, pin: requester.pin };
  await new UserApi(context, requester).post(`/support/requests/${requestId}/payoff`, body);
}
