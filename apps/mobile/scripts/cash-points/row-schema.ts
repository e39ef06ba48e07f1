import { z } from 'zod';

import {
  CASH_POINT_CATEGORIES,
  type CashPoint,
  STATE_TIME_ZONES,
  type StateCode,
} from '../../src/services/cash-points/cash-point';

const MAX_ID_LENGTH = 64;
const MAX_TEXT_LENGTH = 140;
const STATE_CODES = Object.keys(STATE_TIME_ZONES) as StateCode[];
const OPENING_HOURS_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d) ?[-–] ?(?:([01]?\d|2[0-3]):([0-5]\d)|24:00)$/;
const END_OF_DAY_TIMES = ['23:59', '00:00'];

/** Turns "Opening Hours" and "fuel-station" into "opening_hours" and "fuel_station". */
export function convertToSnakeCase(text: string): string {
  return text.toLowerCase().replace(/[\s-]+/g, '_');
}

function createTextSchema(maxLength: number) {
  return z.string().min(1, 'is empty').max(maxLength, `is longer than ${maxLength} characters`);
}

function parseOpeningHours(text: string): Pick<CashPoint, 'opensAt' | 'closesAt'> {
  const [opensAt = '', closesAt = ''] = text.split(/[-–]/).map((time) => time.trim().padStart(5, '0'));
  return { opensAt, closesAt: END_OF_DAY_TIMES.includes(closesAt) ? '24:00' : closesAt };
}

const degreesSchema = z
  .string()
  .transform((text) => text.replace('−', '-').replace(',', '.'))
  .pipe(z.string().regex(/^[-+]?\d+(\.\d*)?(e[-+]?\d+)?$/i, 'is not a number of decimal degrees, such as -23,5505'))
  .transform(Number);

const columnsSchema = z.object({
  id: createTextSchema(MAX_ID_LENGTH),
  name: createTextSchema(MAX_TEXT_LENGTH),
  category: z
    .string()
    .transform(convertToSnakeCase)
    .pipe(z.enum(CASH_POINT_CATEGORIES, `is not one of ${CASH_POINT_CATEGORIES.join(', ')}`)),
  address: createTextSchema(MAX_TEXT_LENGTH),
  city: createTextSchema(MAX_TEXT_LENGTH),
  state: z.string().toUpperCase().pipe(z.enum(STATE_CODES, 'is not a two-letter state code')),
  latitude: degreesSchema,
  longitude: degreesSchema,
  opening_hours: z
    .string()
    .regex(OPENING_HOURS_PATTERN, 'is not HH:MM-HH:MM, such as 08:00-18:00')
    .transform(parseOpeningHours)
    .refine(({ opensAt, closesAt }) => opensAt !== closesAt, 'is an empty interval; write 00:00-24:00 for 24 hours'),
});

export const COLUMN_NAMES: string[] = columnsSchema.keyof().options;

export const rowSchema = columnsSchema.transform(({ opening_hours: openingHours, ...fields }): CashPoint => ({
  ...fields,
  ...openingHours,
}));
