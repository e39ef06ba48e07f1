import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** An ISO instant or epoch milliseconds. */
type Deadline = string | number | null | undefined;

function getRemainingSeconds(deadline: Deadline): number {
  if (!deadline) return 0;
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - Date.now()) / 1000));
}

function useDeadline<Value>(deadline: Deadline, selectValue: (remainingSeconds: number) => Value): Value {
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(() => {
        notify();
        if (getRemainingSeconds(deadline) === 0) clearInterval(timer);
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => selectValue(getRemainingSeconds(deadline)));
}

/** The seconds until `deadline`, or 0 once it has passed. Renders every second. */
export function useCountdown(deadline: Deadline): number {
  return useDeadline(deadline, (remainingSeconds) => remainingSeconds);
}

/** Whether `deadline` is in the future. Renders only when that changes. */
export function useIsBeforeDeadline(deadline: Deadline): boolean {
  return useDeadline(deadline, (remainingSeconds) => remainingSeconds > 0);
}

/** Formats a duration as `m:ss`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
