import { hasErrorCode } from '@/shared/api';
import { showToast } from '@/shared/components/ui';

import { setVerification, useVerification } from '../lib/verification-store';

/** Runs requests with the verification token, and drops the verification once it has expired. */
export function useVerifiedRequest() {
  const verification = useVerification();

  async function sendVerified(send: (verificationToken: string) => Promise<void>): Promise<void> {
    try {
      if (verification) await send(verification.verificationToken);
    } catch (error) {
      if (!hasErrorCode(error, 'verification_expired')) throw error;
      showToast(error.message);
      setVerification(null);
    }
  }

  return { verification, sendVerified };
}
