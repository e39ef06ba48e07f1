import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey } from '@tanstack/react-query';
import { create } from 'zustand';

import { buildUserStorageKey, getSession, onSignOut } from '@/shared/session';

import type { Payment, PaymentRequest } from './payment-request';

/** A payment that was sent, or was about to be, and whose outcome the app has not seen. */
export interface UnresolvedPayment {
  idempotencyKey: string;
  payment: Payment;
  sentAt: number;
}

interface UnresolvedPaymentsState {
  payments: UnresolvedPayment[];
  /** The key of the payment whose sheet is open, which follows the outcome itself. */
  openKey: string | null;
}

export const useUnresolvedPayments = create<UnresolvedPaymentsState>(() => ({ payments: [], openKey: null }));

onSignOut(() => useUnresolvedPayments.setState({ payments: [], openKey: null }));

const getStorageKey = (userId: string) => buildUserStorageKey(userId, 'unresolved-payments');

async function storePayments(payments: UnresolvedPayment[]): Promise<void> {
  const userId = getSession()?.userId;
  if (!userId) return;
  useUnresolvedPayments.setState({ payments });
  await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(payments));
}

function listOtherPayments(idempotencyKey: string): UnresolvedPayment[] {
  return useUnresolvedPayments.getState().payments.filter((payment) => payment.idempotencyKey !== idempotencyKey);
}

export async function restoreUnresolvedPayments(userId: string): Promise<UnresolvedPayment[]> {
  const payments: UnresolvedPayment[] = JSON.parse((await AsyncStorage.getItem(getStorageKey(userId))) ?? '[]');
  useUnresolvedPayments.setState({ payments });
  return payments;
}

export function findUnresolvedPayment(request: PaymentRequest): UnresolvedPayment | undefined {
  const { payments } = useUnresolvedPayments.getState();
  return payments.find(({ payment }) => hashKey([payment.request]) === hashKey([request]));
}

export function saveUnresolvedPayment(idempotencyKey: string, payment: Payment): Promise<void> {
  return storePayments([...listOtherPayments(idempotencyKey), { idempotencyKey, payment, sentAt: Date.now() }]);
}

export function removeUnresolvedPayment(idempotencyKey: string): Promise<void> {
  return storePayments(listOtherPayments(idempotencyKey));
}
