import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 600;

/** Counts from the previous value to `targetCents` whenever it changes. */
export function useAnimatedCents(targetCents: number, isEnabled: boolean): number {
  const shouldAnimate = !useReducedMotion() && isEnabled;
  const [displayedCents, setDisplayedCents] = useState(targetCents);
  const latestCents = useRef(targetCents);

  useEffect(() => {
    const startCents = latestCents.current;
    if (!shouldAnimate || startCents === targetCents) return;

    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(1, (Date.now() - startTime) / DURATION_MS);
      const easedProgress = 1 - (1 - progress) ** 3;
      latestCents.current = Math.round(startCents + (targetCents - startCents) * easedProgress);
      setDisplayedCents(latestCents.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [targetCents, shouldAnimate]);

  return shouldAnimate ? displayedCents : targetCents;
}
