export const MAX_RECIPIENT_TEXT_LENGTH = 1024;

const MIN_KEY_DIGIT_COUNT = 8;
const MAX_KEY_LENGTH = 77;

/** Only chooses between searching contacts and offering a lookup. The server parses the text. */
export function classifyRecipientText(text: string): 'name' | 'key' | 'code' {
  if (text.length > MAX_KEY_LENGTH) return 'code';
  return text.includes('@') || text.replace(/\D/g, '').length >= MIN_KEY_DIGIT_COUNT ? 'key' : 'name';
}

export function getTaxIdLabel(taxId: string): 'CPF' | 'CNPJ' {
  return taxId.includes('/') ? 'CNPJ' : 'CPF';
}
