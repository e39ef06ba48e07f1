import { type CashPoint, STATE_TIME_ZONES, type StateCode } from '@/services/cash-points/cash-point';

/** The time of day in a state, as HH:MM. Such strings compare in chronological order. */
export type LocalTimeLookup = (state: StateCode) => string;

export type OpeningStatus = 'alwaysOpen' | 'open' | 'closed';

// Constructing a formatter takes milliseconds on Android.
const timeFormats = new Map<string, Intl.DateTimeFormat>();

function formatLocalTime(instant: Date, timeZone: string): string {
  const timeFormat =
    timeFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  timeFormats.set(timeZone, timeFormat);
  return timeFormat.format(instant);
}

/** Formats `instant` once per state, so that filtering the whole list stays cheap. */
export function createLocalTimeLookup(instant: Date): LocalTimeLookup {
  const localTimes: Partial<Record<StateCode, string>> = {};
  return (state) => (localTimes[state] ??= formatLocalTime(instant, STATE_TIME_ZONES[state]));
}

export function isAlwaysOpen({ opensAt, closesAt }: CashPoint): boolean {
  return opensAt === '00:00' && closesAt === '24:00';
}

export function getOpeningStatus(cashPoint: CashPoint, getLocalTime: LocalTimeLookup): OpeningStatus {
  if (isAlwaysOpen(cashPoint)) return 'alwaysOpen';

  const localTime = getLocalTime(cashPoint.state);
  const isAfterOpening = localTime >= cashPoint.opensAt;
  const isBeforeClosing = localTime < cashPoint.closesAt;
  const closesNextDay = cashPoint.closesAt < cashPoint.opensAt;
  const isOpen = closesNextDay ? isAfterOpening || isBeforeClosing : isAfterOpening && isBeforeClosing;
  return isOpen ? 'open' : 'closed';
}
