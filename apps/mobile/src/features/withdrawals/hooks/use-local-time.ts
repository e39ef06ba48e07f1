import { useEffect, useState } from 'react';

import { createLocalTimeLookup, type LocalTimeLookup } from '../lib/opening-hours';

const REFRESH_INTERVAL_MS = 60_000;

const createCurrentLookup = () => createLocalTimeLookup(new Date());

/** Changes once a minute, which keeps each opening status current. */
export function useLocalTime(): LocalTimeLookup {
  const [getLocalTime, setLocalTimeLookup] = useState(createCurrentLookup);

  useEffect(() => {
    const timer = setInterval(() => setLocalTimeLookup(createCurrentLookup), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return getLocalTime;
}
