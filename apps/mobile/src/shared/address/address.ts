import { z } from 'zod';

import type { Schemas } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { extractDigits, formatCep } from '@/shared/lib/masks';

// prettier-ignore
const STATE_CODES = [
  'AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA',
  'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO',
];
const POSTAL_CODE_LENGTH = 8;

type Address = Schemas['AddressResponse'];
type RequiredField = Exclude<keyof Address, 'complement'>;

// The message is looked up during validation, so that it follows the current language.
const buildErrorOptions = (field: RequiredField) => ({ error: () => i18n.t(`address:errors.${field}`) });
const requireText = (field: RequiredField) => z.string().trim().min(1, buildErrorOptions(field));

export const addressSchema = z.object({
  postalCode: z.string().overwrite(extractDigits).length(POSTAL_CODE_LENGTH, buildErrorOptions('postalCode')),
  street: requireText('street'),
  number: requireText('number'),
  complement: z.string().trim(),
  neighborhood: requireText('neighborhood'),
  city: requireText('city'),
  state: z.string().refine((code) => STATE_CODES.includes(code), buildErrorOptions('state')),
});

export type AddressValues = z.infer<typeof addressSchema>;

/** The form's default values: `address`, or empty fields without one. */
export function toAddressValues(address?: Address): AddressValues {
  return {
    postalCode: formatCep(address?.postalCode ?? ''),
    street: address?.street ?? '',
    number: address?.number ?? '',
    complement: address?.complement ?? '',
    neighborhood: address?.neighborhood ?? '',
    city: address?.city ?? '',
    state: address?.state ?? '',
  };
}

/** "Rua das Flores, 120, ap. 31, Centro, Recife – PE, CEP 50010-000" */
export function formatAddress({ street, number, complement, neighborhood, city, state, postalCode }: Address): string {
  const streetLine = [street, number, complement].filter(Boolean).join(', ');
  return `${streetLine}, ${neighborhood}, ${city} – ${state}, CEP\u00a0${formatCep(postalCode)}`;
}
