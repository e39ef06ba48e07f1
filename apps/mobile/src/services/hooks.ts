import { useEffect, useId } from 'react';

import { useServices } from './context';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    void keepAwake.activate(tag);
    return () => void keepAwake.deactivate(tag);
  }, [keepAwake, tag]);
}

/** Blocks screenshots and screen recording while the calling component is mounted. */
export function usePreventScreenCapture(): void {
  const { screenProtection } = useServices();
  const tag = useId();

  useEffect(() => {
    void screenProtection.preventCapture(tag);
    return () => void screenProtection.allowCapture(tag);
  }, [screenProtection, tag]);
}
