import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, formatTime, toBrasiliaTime, type DateInput } from './dates';

type NameFormatter = (input: DateInput) => string;

// Constructing an Intl formatter is slow on Hermes, and every list row uses these.
const nameFormattersByLanguage = new Map<string, ReturnType<typeof createNameFormatters>>();

function createNameFormatter(language: string, options: Intl.DateTimeFormatOptions): NameFormatter {
  const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  return (input) => formatter.format(toBrasiliaTime(input)).replace('.', '');
}

function createNameFormatters(language: string) {
  return {
    /** "janeiro" */
    formatMonth: createNameFormatter(language, { month: 'long' }),
    /** "jan" */
    formatShortMonth: createNameFormatter(language, { month: 'short' }),
    /** "dom" */
    formatWeekday: createNameFormatter(language, { weekday: 'short' }),
  };
}

function getNameFormatters(language: string) {
  const formatters = nameFormattersByLanguage.get(language) ?? createNameFormatters(language);
  nameFormattersByLanguage.set(language, formatters);
  return formatters;
}

/** Returns date formatters for the current language, in Brasília time. */
export function useDateFormat() {
  const { t, i18n } = useTranslation('ui');

  return useMemo(() => {
    const nameFormatters = getNameFormatters(i18n.language);
    const getYear = (input: DateInput) => toBrasiliaTime(input).getUTCFullYear();

    /** "10 jan" */
    const formatDayMonth = (input: DateInput) =>
      `${toBrasiliaTime(input).getUTCDate()} ${nameFormatters.formatShortMonth(input)}`;
    /** "10 jan 2027" */
    const formatDate = (input: DateInput) => `${formatDayMonth(input)} ${getYear(input)}`;
    /** "10 jan 2027, 07:50" */
    const formatDateTime = (input: DateInput) => `${formatDate(input)}, ${formatTime(input)}`;
    /** "Hoje", "Ontem", "8 jan", or "8 jan 2026" in another year. */
    const formatRelativeDay = (input: DateInput) => {
      const elapsedDayCount = countDaysBetween(input, Date.now());
      if (elapsedDayCount === 0) return t('date.today');
      if (elapsedDayCount === 1) return t('date.yesterday');
      return getYear(input) === getYear(Date.now()) ? formatDayMonth(input) : formatDate(input);
    };
    /** "09:12" today, and "ontem" or "8 jan" before. */
    const formatTimeOrDay = (input: DateInput) => {
      const elapsedDayCount = countDaysBetween(input, Date.now());
      if (elapsedDayCount === 0) return formatTime(input);
      return elapsedDayCount === 1 ? t('date.yesterday').toLowerCase() : formatRelativeDay(input);
    };

    return {
      ...nameFormatters,
      formatDayMonth,
      formatDate,
      formatDateTime,
      formatRelativeDay,
      formatTimeOrDay,
    };
  }, [t, i18n.language]);
}
