/** Each formatter accepts partial input, so it serves both as a field's mask and for display. */

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Fills each "#" of `pattern` from `characters`, and stops after the last character. */
export function applyMask(characters: string, pattern: string): string {
  let result = '';
  let characterIndex = 0;
  for (const symbol of pattern) {
    if (characterIndex >= characters.length) break;
    result += symbol === '#' ? characters[characterIndex++] : symbol;
  }
  return result;
}

export function formatCpf(text: string): string {
  return applyMask(extractDigits(text), '###.###.###-##');
}

/** Keeps letters, because a CNPJ may be alphanumeric. */
function formatCnpj(text: string): string {
  return applyMask(text.toUpperCase().replace(/[^0-9A-Z]/g, ''), '##.###.###/####-##');
}

/** Formats up to 11 digits as a CPF, and anything longer or with letters as a CNPJ. */
export function formatTaxId(text: string): string {
  const isCnpj = /[a-z]/i.test(text) || extractDigits(text).length > 11;
  return isCnpj ? formatCnpj(text) : formatCpf(text);
}

/** Takes a masked CPF or a formatted CNPJ, as the server sends them. */
export function getTaxIdLabel(taxId: string): 'CPF' | 'CNPJ' {
  return taxId.includes('/') ? 'CNPJ' : 'CPF';
}

export function formatCep(text: string): string {
  return applyMask(extractDigits(text), '#####-###');
}

/** "+5511987654321" and "011 98765-4321" both give "(11) 98765-4321". */
export function formatPhone(text: string): string {
  const digits = extractDigits(text).replace(/^0+/, '');
  // 55 is also an area code, which the mask itself writes after a parenthesis.
  const hasCountryCode = /^\s*\+\s*55/.test(text) || (digits.length > 11 && !text.startsWith('('));
  return applyMask(hasCountryCode ? digits.replace(/^550?/, '') : digits, '(##) #####-####');
}

export function formatDateInput(text: string): string {
  return applyMask(extractDigits(text), '##/##/####');
}
