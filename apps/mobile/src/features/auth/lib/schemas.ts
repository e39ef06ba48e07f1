import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import type { PickedImage } from '@/services';
import { addressSchema } from '@/shared/address';
import { i18n } from '@/shared/i18n';
import { parseNumericDate, toCalendarDate } from '@/shared/lib/dates';
import { extractDigits } from '@/shared/lib/masks';

const MINIMUM_AGE_YEARS = 18;
const MAXIMUM_AGE_YEARS = 120;
// Two or more words without digits. The server's stricter check comes only after the photos and the PIN.
const FULL_NAME_PATTERN = /^[^\s\d]+(?:\s+[^\s\d]+)+$/;

// The message is looked up during validation, so that it follows the current language.
const buildErrorOptions = (key: ParseKeys<'auth'>) => ({ error: () => i18n.t(key, { ns: 'auth' }), abort: true });

function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (digits.length + 1 - index), 0);
  return ((weightedSum * 10) % 11) % 10;
}

function isValidCpf(text: string): boolean {
  const digits = extractDigits(text);
  if (digits.length !== 11 || /^(\d)\1+$/.test(digits)) return false;
  return [9, 10].every((index) => computeCheckDigit(digits.slice(0, index)) === Number(digits[index]));
}

/** NaN when `text` is not a date, and negative for a date in the future. */
function getAgeYears(text: string): number {
  const toNumber = (calendarDate: string | null) => Number(calendarDate?.replaceAll('-', ''));
  return Math.floor((toNumber(toCalendarDate(Date.now())) - toNumber(parseNumericDate(text))) / 10_000);
}

const requirePhoto = () => z.custom<PickedImage | null>().pipe(z.custom<PickedImage>(Boolean));

export const phoneSchema = z.object({
  phone: z.string().refine((text) => /^[1-9]{2}9\d{8}$/.test(extractDigits(text)), buildErrorOptions('errors.phone')),
});

export const identitySchema = z.object({
  cpf: z.string().refine(isValidCpf, buildErrorOptions('errors.cpf')),
  documentPhoto: requirePhoto(),
  selfie: requirePhoto(),
});

export const applicationSchema = identitySchema.extend({
  name: z.string().trim().regex(FULL_NAME_PATTERN, buildErrorOptions('errors.name')),
  birthDate: z
    .string()
    .refine(
      (text) => getAgeYears(text) >= 0 && getAgeYears(text) <= MAXIMUM_AGE_YEARS,
      buildErrorOptions('errors.birthDate'),
    )
    .refine((text) => getAgeYears(text) >= MINIMUM_AGE_YEARS, buildErrorOptions('errors.underage')),
  address: addressSchema,
});

export type IdentityValues = z.input<typeof identitySchema>;
export type ApplicationValues = z.input<typeof applicationSchema>;
