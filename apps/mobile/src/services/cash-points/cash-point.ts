import type { Coordinates } from '../location';

export const CASH_POINT_CATEGORIES = ['atm', 'lottery', 'supermarket', 'pharmacy', 'fuel_station'] as const;

export type CashPointCategory = (typeof CASH_POINT_CATEGORIES)[number];

export const STATE_TIME_ZONES = {
  AC: 'America/Rio_Branco',
  AL: 'America/Maceio',
  AM: 'America/Manaus',
  AP: 'America/Belem',
  BA: 'America/Bahia',
  CE: 'America/Fortaleza',
  DF: 'America/Sao_Paulo',
  ES: 'America/Sao_Paulo',
  GO: 'America/Sao_Paulo',
  MA: 'America/Fortaleza',
  MG: 'America/Sao_Paulo',
  MS: 'America/Campo_Grande',
  MT: 'America/Cuiaba',
  PA: 'America/Belem',
  PB: 'America/Fortaleza',
  PE: 'America/Recife',
  PI: 'America/Fortaleza',
  PR: 'America/Sao_Paulo',
  RJ: 'America/Sao_Paulo',
  RN: 'America/Fortaleza',
  RO: 'America/Porto_Velho',
  RR: 'America/Boa_Vista',
  RS: 'America/Sao_Paulo',
  SC: 'America/Sao_Paulo',
  SE: 'America/Maceio',
  SP: 'America/Sao_Paulo',
  TO: 'America/Araguaina',
} as const;

export type StateCode = keyof typeof STATE_TIME_ZONES;

export interface CashPoint extends Coordinates {
  id: string;
  name: string;
  category: CashPointCategory;
  address: string;
  city: string;
  state: StateCode;
  /** Local time as HH:MM, the same on every day. */
  opensAt: string;
  /** Local time as HH:MM, up to 24:00. A time before `opensAt` is on the next day. */
  closesAt: string;
}

export interface CashPointService {
  /** True when the points are invented, which the screens must say. */
  isSample: boolean;
  loadCashPoints(): Promise<CashPoint[]>;
}
