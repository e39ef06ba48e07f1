import type { Schemas } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import type { PaymentRoute } from '@/shared/payment/payment-request';

import { createId, defineState, type FakeRequest, getItemOrRefuse, type Handler, Refusal } from './define';
import { buildApprovedUser, buildMainAccount, MAIN_ACCOUNT_ID, TEST_PIN } from './factories';

const MAX_PIN_ATTEMPTS = 5;
const PIN_LOCK_DURATION_MS = 30 * 60 * 1000;

/** The fake server's data that several features share. */
export const bank = defineState(() => ({
  user: buildApprovedUser(),
  accounts: [buildMainAccount()],
  holds: [] as Schemas['HoldTotalResponse'][],
  pin: TEST_PIN,
  wrongPinCount: 0,
  paymentsByKey: new Map<string, Schemas['PaymentResponse'] | Refusal>(),
}));

export type Bank = typeof bank;

export function verifyPin(pin: string): void {
  const { pinLockedUntil: lockedUntil } = bank.user;
  if (lockedUntil && Date.parse(lockedUntil) > Date.now()) {
    throw new Refusal(423, 'pin_locked', 'Senha bloqueada por segurança.', { lockedUntil });
  }
  bank.wrongPinCount = pin === bank.pin ? 0 : bank.wrongPinCount + 1;
  if (pin === bank.pin) return;

  const attemptsRemaining = MAX_PIN_ATTEMPTS - bank.wrongPinCount;
  if (attemptsRemaining > 0) throw new Refusal(422, 'wrong_pin', 'Senha incorreta.', { attemptsRemaining });
  bank.wrongPinCount = 0;
  bank.user = { ...bank.user, pinLockedUntil: new Date(Date.now() + PIN_LOCK_DURATION_MS).toISOString() };
  verifyPin(pin);
}

export function creditAccount(amountCents: number, accountId?: string | null): void {
  const account = getItemOrRefuse(bank.accounts, accountId ?? MAIN_ACCOUNT_ID);
  account.balanceCents += amountCents;
  account.availableCents += amountCents;
}

/** Enforces the balance floor. */
export function debitAccount(amountCents: number, accountId?: string | null): void {
  const shortfallCents = amountCents - getItemOrRefuse(bank.accounts, accountId ?? MAIN_ACCOUNT_ID).availableCents;
  if (shortfallCents > 0) {
    const message = `Saldo insuficiente. Faltam ${formatMoney(shortfallCents)}.`;
    throw new Refusal(422, 'insufficient_funds', message, { shortfallCents });
  }
  creditAccount(-amountCents, accountId);
}

function attemptPayment(pay: () => Partial<Schemas['PaymentResponse']> | void): Schemas['PaymentResponse'] | Refusal {
  if (bank.user.status !== 'approved') return new Refusal(403, 'user_not_approved', 'Cadastro não aprovado.');
  try {
    return { transactionId: createId(), resourceId: null, status: 'completed', ...pay() };
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Wraps `pay`, which calls `debitAccount`, in the server's payment path: replay, PIN and approval. */
export function definePaymentHandler<R extends PaymentRoute>(
  route: R,
  pay: (request: FakeRequest<'post', R>) => Partial<Schemas['PaymentResponse']> | void,
): Handler {
  function respond(request: FakeRequest<'post', R>) {
    const key = String(request.headers['Idempotency-Key']);
    if (!bank.paymentsByKey.has(key)) {
      const { pin } = (request.body ?? {}) as { pin?: string };
      if (pin !== undefined) verifyPin(pin);
      bank.paymentsByKey.set(
        key,
        attemptPayment(() => pay(request)),
      );
    }
    const outcome = bank.paymentsByKey.get(key);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }
  return { method: 'post', route, respond };
}
