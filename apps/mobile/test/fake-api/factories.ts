import type { Schemas } from '@/shared/api';

import { createId } from './define';

type User = Schemas['UserResponse'];
type Account = Schemas['AccountResponse'];

export const TEST_PIN = '482915';
export const USER_ID = '10000000-0000-4000-8000-000000000001';
export const MAIN_ACCOUNT_ID = '20000000-0000-4000-8000-000000000001';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** An ISO timestamp. A negative `dayCount` gives a time in the past. */
export function addDaysToNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildApprovedUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    name: 'Marina Alves',
    cpf: '11144477735',
    birthDate: '1990-04-23',
    phone: '+5511987654321',
    address: {
      postalCode: '01310100',
      street: 'Avenida Paulista',
      number: '1000',
      complement: null,
      neighborhood: 'Bela Vista',
      city: 'São Paulo',
      state: 'SP',
    },
    email: null,
    language: 'pt-BR',
    status: 'approved',
    rejectReason: null,
    blockReason: null,
    pinLockedUntil: null,
    createdAt: '2026-10-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPendingUser(overrides: Partial<User> = {}): User {
  return buildApprovedUser({ status: 'pending_review', ...overrides });
}

export function buildBlockedUser(overrides: Partial<User> = {}): User {
  return buildApprovedUser({ status: 'blocked', blockReason: 'Movimentação em análise.', ...overrides });
}

export function buildPinLockedUser(): User {
  return buildApprovedUser({ pinLockedUntil: new Date(Date.now() + 30 * 60 * 1000).toISOString() });
}

export function buildAccount({ balanceCents = 10_000, heldCents = 0, ...overrides }: Partial<Account> = {}): Account {
  return {
    id: createId(),
    kind: 'personal',
    name: 'Reserva',
    balanceCents,
    heldCents,
    availableCents: balanceCents - heldCents,
    goalCents: null,
    goalDate: null,
    createdAt: '2026-10-01T12:00:00Z',
    ...overrides,
  };
}

export function buildMainAccount(overrides: Partial<Account> = {}): Account {
  return buildAccount({ id: MAIN_ACCOUNT_ID, kind: 'main', name: '', ...overrides });
}
