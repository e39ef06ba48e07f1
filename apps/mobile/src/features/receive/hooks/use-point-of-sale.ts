import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services';
import { getLanguage } from '@/shared/i18n';
import { playHaptic } from '@/shared/lib/haptics';

import { type Charge, useCreateCharge } from '../api/charges';
import { buildAnnouncement } from '../lib/announcement';
import { isPaymentOfSale, type Sale } from '../lib/sale';
import { type IncomingPayment, useIncomingPayments } from './use-incoming-payments';

/** How long a customer waits for a charge before the reusable code is shown instead. */
const CHARGE_TIMEOUT_MS = 4_000;

/** The state of point-of-sale mode: the typed amount, the sale on screen and the payments not yet dismissed. */
export function usePointOfSale() {
  const { speech } = useServices();
  const [isMuted, setIsMuted] = useState(false);
  const [typedCents, setTypedCents] = useState(0);
  const [sale, setSale] = useState<Sale | null>(null);
  const [payments, setPayments] = useState<IncomingPayment[]>([]);
  const createCharge = useCreateCharge();

  const { activity, canConfirm } = useIncomingPayments((newPayments) => {
    playHaptic('success');
    if (!isMuted) speech.speak(buildAnnouncement(newPayments), getLanguage());
    setPayments((previousPayments) => [...newPayments, ...previousPayments]);
  });

  function showSale(amountCents: number, charge?: Charge): void {
    // Detaches a request that is still open, so that its late reply cannot replace a code being scanned.
    createCharge.reset();
    setSale({ amountCents, charge, startedAt: Date.now() });
  }

  function startSale(): void {
    setPayments([]);
    if (typedCents === 0 || !canConfirm) return showSale(typedCents);
    createCharge.mutate({ amountCents: typedCents }, { onSettled: (charge) => showSale(typedCents, charge) });
  }

  function changeAmount(cents: number): void {
    setTypedCents(cents);
    // With no amount typed, an earlier payment would take the whole screen as if this customer had paid.
    if (cents === 0) setPayments([]);
  }

  function endSale(): void {
    setSale(null);
    setTypedCents(0);
    setPayments([]);
  }

  const fallBackToReusableCode = useEffectEvent(() => showSale(createCharge.variables?.amountCents ?? 0));
  useEffect(() => {
    if (!createCharge.isPending) return;
    const timer = setTimeout(fallBackToReusableCode, CHARGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [createCharge.isPending]);

  // A payment takes the whole screen only when it interrupts nothing: it pays the sale, or no sale is being typed.
  const confirmedPayment = payments.find((payment) => (sale ? isPaymentOfSale(payment, sale) : typedCents === 0));

  return {
    activity,
    canConfirm,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
    typedCents,
    changeAmount,
    isStartingSale: createCharge.isPending,
    sale,
    startSale,
    endSale,
    confirmedPayment,
    otherPayments: payments.filter((payment) => payment !== confirmedPayment),
  };
}

export type PointOfSale = ReturnType<typeof usePointOfSale>;
