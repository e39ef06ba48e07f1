import type { CashPoint } from '@/services/cash-points/cash-point';

export function buildCashPoint(overrides: Partial<CashPoint> = {}): CashPoint {
  return {
    id: 'P1',
    name: 'Mercado Jatobá',
    category: 'supermarket',
    address: 'Rua das Flores, 120',
    city: 'Rio de Janeiro',
    state: 'RJ',
    latitude: -22.91,
    longitude: -43.2,
    opensAt: '00:00',
    closesAt: '24:00',
    ...overrides,
  };
}
