import { countDaysBetween } from '@/shared/lib/dates';
import { useDateFormat } from '@/shared/lib/use-date-format';

import { Text } from './text';

/** Names the day above a list row, unless the previous row is of the same day. */
export function DayHeading({ date, previousDate }: { date: string; previousDate: string | undefined }) {
  const { formatRelativeDay } = useDateFormat();
  if (previousDate !== undefined && countDaysBetween(date, previousDate) === 0) return null;

  return (
    <Text variant="caption" role="heading" className="pt-4">
      {formatRelativeDay(date)}
    </Text>
  );
}
