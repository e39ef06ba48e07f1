import type { Charge } from '../api/charges';
import type { IncomingPayment } from '../hooks/use-incoming-payments';

/** A sale whose QR code is on screen. Without `charge` the code is the key's reusable one. */
export interface Sale {
  /** Zero when the customer chooses the amount. */
  amountCents: number;
  charge?: Charge;
  /** Epoch milliseconds on the device's clock. */
  startedAt: number;
}

/** Whether `payment` pays `sale`, and not an earlier customer's purchase or a smaller amount. */
export function isPaymentOfSale(payment: IncomingPayment, sale: Sale): boolean {
  if (sale.charge) return payment.chargeId === sale.charge.id;
  const hasExpectedAmount = sale.amountCents === 0 || payment.amountCents === sale.amountCents;
  return payment.chargeId === null && hasExpectedAmount && payment.settledAtDeviceTime >= sale.startedAt;
}
