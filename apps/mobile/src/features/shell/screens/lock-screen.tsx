import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useServices } from '@/services';
import { Banner, BrandMark, Button, Screen, Text } from '@/shared/components/ui';
import { signOut, useSessionStore } from '@/shared/session';

function useUnlock() {
  const { t } = useTranslation('shell');
  const { localAuthentication } = useServices();

  return useMutation({
    async mutationFn() {
      // A device without biometrics or a passcode has nothing to ask for.
      const isEnrolled = await localAuthentication.isEnrolled();
      const isOwner = !isEnrolled || (await localAuthentication.authenticate(t('lock.prompt')));
      if (isOwner) useSessionStore.setState({ isAppLocked: false });
    },
  });
}

/** A sheet cannot open over the lock, so the sign-out is confirmed in the footer. */
function SignOutConfirmation({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation(['session', 'common']);
  const unsentMessageCount = useSessionStore((state) => state.unsentMessageCount);
  const { mutate, isPending } = useMutation({ mutationFn: signOut });

  return (
    <>
      {unsentMessageCount > 0 && <Banner message={t('signOut.unsentMessages', { count: unsentMessageCount })} />}
      <Text color="mutedText" className="mb-2 text-center">
        {t('signOut.description')}
      </Text>
      <Button label={t('signOut.confirm')} variant="danger" isLoading={isPending} onPress={() => mutate()} />
      <Button label={t('common:actions.cancel')} variant="text" onPress={onCancel} />
    </>
  );
}

export function LockScreen() {
  const { t } = useTranslation(['shell', 'session']);
  const { mutate: unlock, isIdle, isPending } = useUnlock();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    unlock();
  }, [unlock]);

  const footer = isConfirmingSignOut ? (
    <SignOutConfirmation onCancel={() => setIsConfirmingSignOut(false)} />
  ) : (
    <>
      <Button label={t('lock.unlock')} icon={LockOpen} isLoading={isIdle || isPending} onPress={() => unlock()} />
      <Button label={t('session:signOut.action')} variant="text" onPress={() => setIsConfirmingSignOut(true)} />
    </>
  );

  return (
    <View className="absolute inset-0">
      <Screen navigation="none" className="items-center justify-center gap-2" footer={footer}>
        <BrandMark size={96} />
        <Text variant="title" role="heading" className="mt-5 text-center">
          {t('lock.title')}
        </Text>
        <Text color="mutedText" className="text-center">
          {t('lock.description')}
        </Text>
      </Screen>
    </View>
  );
}
