/** An ISO 8601 instant, a calendar date ("2027-01-10"), epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
// The server's calendar rules use Brasília time, which has had no daylight saving since 2019.
const BRASILIA_OFFSET_MS = -3 * HOUR_MS;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns a Date whose UTC fields hold the Brasília time of `input`. */
export function toBrasiliaTime(input: DateInput): Date {
  const isCalendarDate = typeof input === 'string' && CALENDAR_DATE_PATTERN.test(input);
  return new Date(new Date(input).getTime() + (isCalendarDate ? 0 : BRASILIA_OFFSET_MS));
}

/** Returns the Brasília date of `input`, as "2027-01-10". */
export function toCalendarDate(input: DateInput): string {
  return toBrasiliaTime(input).toISOString().slice(0, 10);
}

export function addDays(input: DateInput, dayCount: number): string {
  return new Date(toBrasiliaTime(input).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Counts calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return (Date.parse(toCalendarDate(end)) - Date.parse(toCalendarDate(start))) / DAY_MS;
}

/** "09:41" */
export function formatTime(input: DateInput): string {
  return toBrasiliaTime(input).toISOString().slice(11, 16);
}

/** "10/01/2027" */
export function formatNumericDate(input: DateInput): string {
  return toCalendarDate(input).split('-').reverse().join('/');
}

/** "10/01/2027" gives "2027-01-10". Returns null when `text` is not an existing date. */
export function parseNumericDate(text: string): string | null {
  const calendarDate = text.trim().split('/').reverse().join('-');
  if (!CALENDAR_DATE_PATTERN.test(calendarDate) || Number.isNaN(Date.parse(calendarDate))) {
    return null;
  }
  return toCalendarDate(calendarDate) === calendarDate ? calendarDate : null;
}

export function isToday(input: DateInput): boolean {
  return countDaysBetween(input, Date.now()) === 0;
}

export function getToday(): string {
  return toCalendarDate(Date.now());
}
