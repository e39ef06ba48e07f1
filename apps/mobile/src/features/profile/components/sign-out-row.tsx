import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmationSheet, ListRow } from '@/shared/components/ui';
import { signOut, useSessionStore } from '@/shared/session';

export function SignOutRow() {
  const { t } = useTranslation('session');
  const [isOpen, setIsOpen] = useState(false);
  const unsentMessageCount = useSessionStore((state) => state.unsentMessageCount);
  const { mutate, isPending } = useMutation({ mutationFn: signOut });

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="danger"
        title={t('signOut.action')}
        hasDivider={false}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        title={t('signOut.title')}
        description={t('signOut.description')}
        confirmLabel={t('signOut.confirm')}
        isDestructive
        isLoading={isPending}
        onClose={() => setIsOpen(false)}
        onConfirm={() => mutate()}
      >
        {unsentMessageCount > 0 && <Banner message={t('signOut.unsentMessages', { count: unsentMessageCount })} />}
      </ConfirmationSheet>
    </>
  );
}
