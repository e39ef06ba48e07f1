import type { SupportInstallment } from '../api/queries';

export function sumInstallments(installments: SupportInstallment[]): number {
  return installments.reduce((totalCents, { amountCents }) => totalCents + amountCents, 0);
}

export function findNextInstallment(schedule: SupportInstallment[]): SupportInstallment | undefined {
  return schedule.find(({ paidAt }) => !paidAt);
}
