import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { api, type Schemas } from '@/shared/api';

export const SECRET_VISIBILITY_SECONDS = 30;

export type SecretKind = 'credentials' | 'chipPin';

export interface RevealedSecret {
  value: Schemas['CardCredentialsResponse'] | Schemas['ChipPinResponse'];
  hideAt: number;
}

/**
 * Fetches a card's secrets into component state only, never into the query cache, and discards them
 * after `SECRET_VISIBILITY_SECONDS` or when the user leaves the screen or the app.
 */
export function useCardSecrets(cardId: string) {
  const navigation = useNavigation();
  const [secret, setSecret] = useState<RevealedSecret | null>(null);
  const hideSecret = useCallback(() => setSecret(null), []);

  useFocusEffect(useCallback(() => hideSecret, [hideSecret]));

  useEffect(() => {
    if (!secret) return;
    const timer = setTimeout(hideSecret, secret.hideAt - Date.now());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') hideSecret();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [secret, hideSecret]);

  async function revealSecret(kind: SecretKind, pin: string): Promise<void> {
    const options = { path: { card_id: cardId }, body: { pin } };
    const value = await (kind === 'credentials'
      ? api.post('/cards/{card_id}/credentials', options)
      : api.post('/cards/{card_id}/chip-pin', options));
    const hasUserLeft = !navigation.isFocused() || AppState.currentState === 'background';
    if (!hasUserLeft) setSecret({ value, hideAt: Date.now() + SECRET_VISIBILITY_SECONDS * 1000 });
  }

  return { secret, revealSecret, hideSecret };
}
