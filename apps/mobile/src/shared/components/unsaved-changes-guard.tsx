import { useState } from 'react';

import { useBackInterception } from '@/shared/lib/use-back-interception';

import { DiscardSheet } from './discard-sheet';

/** Asks before going back from a form that has changes. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const [interceptedBack, setInterceptedBack] = useState<{ resume: () => void } | null>(null);
  useBackInterception(hasChanges, (resume) => setInterceptedBack({ resume }));

  function discardChanges(): void {
    setInterceptedBack(null);
    interceptedBack?.resume();
  }

  return (
    <DiscardSheet
      isOpen={interceptedBack !== null}
      onClose={() => setInterceptedBack(null)}
      onDiscard={discardChanges}
    />
  );
}
