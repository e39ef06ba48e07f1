import { create } from 'zustand';

import type { Schemas } from '@/shared/api';

/** Proof that the user received an SMS at `phone`. It is never written to storage. */
export type Verification = Schemas['VerificationResponse'] & { phone: string };

const useVerificationStore = create<{ verification: Verification | null }>(() => ({ verification: null }));

export function useVerification(): Verification | null {
  return useVerificationStore((state) => state.verification);
}

export function setVerification(verification: Verification | null): void {
  useVerificationStore.setState({ verification });
}
