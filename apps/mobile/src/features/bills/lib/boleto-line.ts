import { applyMask, extractDigits } from '@/shared/lib/masks';

// The font's space is too narrow to separate long runs of digits, so groups are two spaces apart.
const BANK_LINE_PATTERN = '#####.#####  #####.######  #####.######  #  ##############';
const UTILITY_LINE_PATTERN = '###########-#  ###########-#  ###########-#  ###########-#';
const UTILITY_PREFIX = '8';
const BANK_LINE_LENGTH = 47;
const UTILITY_LINE_LENGTH = 48;
const BARCODE_LENGTH = 44;
const CODE_LENGTHS = [BARCODE_LENGTH, BANK_LINE_LENGTH, UTILITY_LINE_LENGTH];
const DIGIT_RUN_PATTERN = /\d(?:[\s.–-]*\d)+/g;

export function countLineDigits(text: string): { digitCount: number; lineLength: number } {
  const digits = extractDigits(text);
  const lineLength = digits.startsWith(UTILITY_PREFIX) ? UTILITY_LINE_LENGTH : BANK_LINE_LENGTH;
  return { digitCount: digits.length, lineLength };
}

/** Groups the digits as they are printed. Extra digits are kept, so that the server refuses the line. */
export function formatBoletoLine(text: string): string {
  const digits = extractDigits(text);
  const pattern = digits.startsWith(UTILITY_PREFIX) ? UTILITY_LINE_PATTERN : BANK_LINE_PATTERN;
  return applyMask(digits, pattern + '#'.repeat(digits.length));
}

/** Picks the line out of a copied message, whose amounts and dates would otherwise add digits. */
export function extractBoletoLine(text: string): string {
  // A line usually has a row to itself, but text copied from a PDF can wrap it over several.
  const digitRuns = [...text.split('\n'), text].flatMap((row) => row.match(DIGIT_RUN_PATTERN) ?? []);
  const completeRun = digitRuns.find((digitRun) => CODE_LENGTHS.includes(extractDigits(digitRun).length));
  return formatBoletoLine(completeRun ?? text);
}
