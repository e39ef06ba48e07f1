import { applyMask, extractDigits } from '@/shared/lib/masks';

// The font's space is too narrow to separate long runs of digits, so groups are two spaces apart.
const BANK_LINE_PATTERN = '#####.#####  #####.######  #####.######  #  ##############';
const UTILITY_LINE_PATTERN = '###########-#  ###########-#  ###########-#  ###########-#';
const UTILITY_PREFIX = '8';
const BANK_LINE_LENGTH = 47;
const UTILITY_LINE_LENGTH = 48;
const BARCODE_LENGTH = 44;
const CODE_LENGTHS = [BARCODE_LENGTH, BANK_LINE_LENGTH, UTILITY_LINE_LENGTH];
const BANK_GROUP_LENGTHS = [5, 5, 5, 6, 5, 6, 1, 14];
const UTILITY_GROUP_LENGTHS = [11, 1, 11, 1, 11, 1, 11, 1];
const PRINTED_LINE_PATTERNS = [BANK_GROUP_LENGTHS, UTILITY_GROUP_LENGTHS].map(buildGroupedDigitsPattern);
const DIGIT_RUN_PATTERN = /\d(?:[\s.–-]*\d)+/g;

function buildGroupedDigitsPattern(groupLengths: number[]): RegExp {
  const groups = groupLengths.map((length) => `\\d{${length}}`);
  return new RegExp(`\\b${groups.join('[\\s.–-]*')}\\b`);
}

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
  // Lines are tried first, because an invoice's key has the length of a barcode.
  const printedLines = PRINTED_LINE_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []);
  // A code usually has a row to itself, but text copied from a PDF can wrap it over several.
  const digitRuns = [...text.split('\n'), text].flatMap((row) => row.match(DIGIT_RUN_PATTERN) ?? []);
  const completeRun = [...printedLines, ...digitRuns].find((run) => CODE_LENGTHS.includes(extractDigits(run).length));
  return formatBoletoLine(completeRun ?? text);
}
