import { extractDigits } from '@/shared/lib/masks';

export const MAX_RECIPIENT_TEXT_LENGTH = 1024;

const MIN_KEY_DIGIT_COUNT = 8;
const MAX_KEY_LENGTH = 77;
// A CNPJ can have letters everywhere but in its two check digits.
const CNPJ_PATTERN = /^([\dA-Z][./-]?){12}\d{2}$/i;

/** Only chooses between searching contacts and offering a lookup. The server parses the text. */
export function classifyRecipientText(text: string): 'name' | 'key' | 'code' {
  if (text.length > MAX_KEY_LENGTH) return 'code';
  const hasManyDigits = extractDigits(text).length >= MIN_KEY_DIGIT_COUNT;
  return hasManyDigits || text.includes('@') || CNPJ_PATTERN.test(text) ? 'key' : 'name';
}
