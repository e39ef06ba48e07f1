import { getStringAsync } from 'expo-clipboard';
import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { toApiError } from '@/shared/api';
import { playHaptic } from '@/shared/lib/haptics';

import { resolvePaymentCode } from '../api/queries';
import type { PaymentTarget } from '../api/types';

/** A code that stays in view is read again only after this long, so that a refusal or a return does not loop. */
const REPEATED_SCAN_DELAY_MS = 4_000;

export interface CodeRefusal {
  message: string;
  /** The user's own receipt, when the code is for an order that they have paid. */
  transactionId?: string;
}

function buildTargetHref(target: PaymentTarget): Href {
  if (target.kind === 'pix') return { pathname: '/transfer/pix', params: { code: target.code } };
  if (target.kind === 'boleto') return { pathname: '/bills', params: { line: target.line } };

  const { merchant, amountCents, orderReference } = target.checkout;
  return {
    pathname: '/m/[code]',
    params: {
      code: merchant.code,
      ...(amountCents !== null && { amount: (amountCents / 100).toFixed(2) }),
      ...(orderReference !== null && { order: orderReference }),
    },
  };
}

/** Sends scanned, pasted or typed text to the server, one at a time, and opens the payment that it names. */
export function usePaymentCode({ onResolved }: { onResolved: () => void }) {
  const { t } = useTranslation('merchants');
  const { camera, imagePicker } = useServices();
  const [isResolving, setIsResolving] = useState(false);
  const [refusal, setRefusal] = useState<CodeRefusal | null>(null);
  // Frames arrive faster than React renders, so the guards are refs. A success keeps the lock until the next focus.
  const isLocked = useRef(false);
  const isFocused = useRef(false);
  const lastScan = useRef({ text: '', time: 0 });

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      isLocked.current = false;
      lastScan.current.time = Date.now();
      return () => {
        isFocused.current = false;
      };
    }, []),
  );

  function refuseCode(cause: CodeRefusal): void {
    playHaptic('error');
    setRefusal(cause);
  }

  async function submitTexts(texts: string[]): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setRefusal(null);
    setIsResolving(true);
    try {
      const target = await resolvePaymentCode(texts);
      if (!isFocused.current) return;
      playHaptic('success');
      onResolved();
      router.push(buildTargetHref(target));
    } catch (cause) {
      const error = toApiError(cause);
      refuseCode({ message: error.message, transactionId: error.getStringDetail('transactionId') });
      lastScan.current.time = Date.now();
      isLocked.current = false;
    } finally {
      setIsResolving(false);
    }
  }

  const submitText = (text: string) => submitTexts([text]);

  function submitFrame(text: string): void {
    const isRepeat = text === lastScan.current.text && Date.now() - lastScan.current.time < REPEATED_SCAN_DELAY_MS;
    if (isRepeat || isLocked.current) return;
    lastScan.current = { text, time: Date.now() };
    void submitText(text);
  }

  async function submitClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    return text.trim() ? submitText(text) : refuseCode({ message: t('scanner.emptyClipboard') });
  }

  async function submitGalleryImage(): Promise<void> {
    try {
      const result = await imagePicker.pickFromGallery();
      if (result.status !== 'picked') return;
      const texts = await camera.scanImage(result.image.uri);
      return texts.length > 0 ? submitTexts(texts) : refuseCode({ message: t('scanner.noCodeInImage') });
    } catch {
      refuseCode({ message: t('scanner.unreadableImage') });
    }
  }

  const clearRefusal = () => setRefusal(null);

  return { isResolving, refusal, clearRefusal, submitText, submitFrame, submitClipboard, submitGalleryImage };
}
