import { api, ApiError, hasErrorCode, type Schemas, toApiError } from '@/shared/api';
import { sendRequest } from '@/shared/api/http-client';
import type { Field, PathParameters, RequestBody, ResponseBody, Route } from '@/shared/api/types';

export type PaymentResult = Schemas['PaymentResponse'];

export type PaymentRoute = {
  [R in Route<'post'>]: ResponseBody<'post', R> extends PaymentResult ? R : never;
}[Route<'post'>];

/** A payment's HTTP request without the PIN. It is stored, so it holds only JSON. */
export interface PaymentRequest {
  route: string;
  path?: Record<string, string | number>;
  body?: object;
}

export interface Payment {
  request: PaymentRequest;
  /** The line above the amount, such as "Pagar para Padaria Aurora". */
  description: string;
  amountCents: number;
  /** Defaults to the main account. */
  sourceAccountId?: string;
  feeCents?: number;
  /** Further lines of the review. */
  rows?: { label: string; value: string }[];
}

export type PaymentOutcome =
  | { status: 'accepted'; result: PaymentResult }
  /** The server stored the refusal, so the key cannot pay any more. */
  | { status: 'refused'; error: ApiError }
  /** The server has no record of the key. A request with it may still be in flight. */
  | { status: 'notFound' }
  | { status: 'unknown' };

/** The server rejected the request without using its key, as for a wrong PIN. */
type UnusedKey = { status: 'notAttempted'; error: ApiError };

type PaymentOptions<R extends PaymentRoute> = Field<'path', PathParameters<'post', R>> & {
  body?: Omit<RequestBody<'post', R>, 'pin'>;
};

const REFUSAL_STATUS = 422;
const RETRYABLE_STATUSES = [401, 408, 423, 429];

export function definePaymentRequest<R extends PaymentRoute>(route: R, options: PaymentOptions<R>): PaymentRequest {
  // TypeScript cannot resolve the conditional PaymentOptions<R> while R is generic.
  return { route, ...options } as PaymentRequest;
}

export async function sendPayment(
  { route, path, body }: PaymentRequest,
  pin: string,
  idempotencyKey: string,
): Promise<PaymentOutcome | UnusedKey> {
  try {
    const options = { path, body: { ...body, pin }, idempotencyKey };
    return { status: 'accepted', result: await sendRequest<PaymentResult>('post', route, options) };
  } catch (cause) {
    const error = toApiError(cause);
    if (!error.isRefusal) return { status: 'unknown' };
    const isRetryable = error.code === 'wrong_pin' || RETRYABLE_STATUSES.includes(error.status ?? 0);
    return { status: isRetryable ? 'notAttempted' : 'refused', error };
  }
}

export async function lookUpPayment(idempotencyKey: string): Promise<PaymentOutcome> {
  try {
    const { payment, refusal } = await api.get('/payments/{idempotency_key}', {
      path: { idempotency_key: idempotencyKey },
    });
    if (payment) return { status: 'accepted', result: payment };
    if (!refusal) return { status: 'unknown' };
    return { status: 'refused', error: new ApiError(refusal.code, refusal.message, REFUSAL_STATUS, refusal.details) };
  } catch (error) {
    return { status: hasErrorCode(error, 'not_found') ? 'notFound' : 'unknown' };
  }
}
