const ASCENDING_DIGITS = '01234567890123456789';
const DESCENDING_DIGITS = '98765432109876543210';

type PinWeakness = 'repeated' | 'sequence' | 'birthDate';

function listBirthDatePins(birthDate: string): string[] {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  const shortYear = year.slice(2);
  return [
    day + month + shortYear,
    month + day + shortYear,
    shortYear + month + day,
    month + year,
    day + year,
    year + month,
  ];
}

/** Gives immediate feedback on a new PIN. The server applies the same rules and has the last word. */
export function findPinWeakness(pin: string, birthDate?: string): PinWeakness | null {
  if (/^(\d{2,3})\1+$/.test(pin)) return 'repeated';
  if (ASCENDING_DIGITS.includes(pin) || DESCENDING_DIGITS.includes(pin)) return 'sequence';
  if (birthDate && listBirthDatePins(birthDate).includes(pin)) return 'birthDate';
  return null;
}
