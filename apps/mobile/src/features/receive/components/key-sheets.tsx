import Copy from 'lucide-react-native/icons/copy';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner, ConfirmationSheet, ListRow, Sheet, showToast, Text, useCopyToClipboard } from '@/shared/components/ui';
import { PinSheet } from '@/shared/pin';
import { useMoneyRestriction } from '@/shared/session';

import { deleteKey, isActiveKey, type PixKey, type PixKeyOption, useAddKey, useSetDefaultKey } from '../api/keys';
import { KEY_ICONS } from '../lib/key-icons';

export function AddKeySheet({ option, onClose }: { option: PixKeyOption; onClose: () => void }) {
  const { t } = useTranslation('receive');
  const addKey = useAddKey();

  return (
    <ConfirmationSheet
      isOpen
      title={t('keys.add')}
      confirmLabel={t('keys.addConfirm')}
      isLoading={addKey.isPending}
      error={addKey.error?.message}
      onConfirm={() => addKey.mutate(option.type, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ListRow
        icon={KEY_ICONS[option.type]}
        tone="primary"
        title={t(`keys.types.${option.type}`)}
        subtitle={option.displayValue ?? t('keys.randomHint')}
      />
      <Text color="mutedText">{t('keys.privacy')}</Text>
    </ConfirmationSheet>
  );
}

interface KeySheetProps {
  pixKey: PixKey;
  onClose: () => void;
}

function DeleteKeySheet({ pixKey, onClose }: KeySheetProps) {
  const { t } = useTranslation('receive');

  async function submitPin(pin: string): Promise<void> {
    await deleteKey(pixKey.id, pin);
    onClose();
    showToast(t('keys.deleted'), { kind: 'success' });
  }

  return (
    <PinSheet
      isOpen
      title={t('keys.delete')}
      description={[pixKey.displayValue, t('keys.deleteWarning')].filter(Boolean).join('\n')}
      onSubmit={submitPin}
      onClose={onClose}
    />
  );
}

export function KeyActionsSheet({ pixKey, onClose }: KeySheetProps) {
  const { t } = useTranslation('receive');
  const [isDeleting, setIsDeleting] = useState(false);
  const changeRestriction = useMoneyRestriction({ ignore: ['pinLocked'] });
  const deletionRestriction = useMoneyRestriction();
  const copyToClipboard = useCopyToClipboard();
  const setDefaultKey = useSetDefaultKey();

  if (isDeleting) return <DeleteKeySheet pixKey={pixKey} onClose={onClose} />;
  return (
    <Sheet isOpen title={t(`keys.types.${pixKey.type}`)} onClose={onClose}>
      <Text color="mutedText" className="mb-2">
        {pixKey.displayValue ?? t('keys.registering')}
      </Text>
      {isActiveKey(pixKey) && (
        <ListRow
          icon={Copy}
          title={t('keys.copy')}
          onPress={() => void copyToClipboard(pixKey.value, t('keys.copied')).then(onClose)}
        />
      )}
      {pixKey.isActive && !pixKey.isDefault && (
        <ListRow
          icon={Star}
          title={t('keys.makeDefault')}
          subtitle={t('keys.defaultHint')}
          trailing={setDefaultKey.isPending ? <ActivityIndicator /> : undefined}
          disabledReason={changeRestriction?.message}
          onPress={() => setDefaultKey.mutate(pixKey.id, { onSuccess: onClose })}
        />
      )}
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('keys.delete')}
        hasDivider={false}
        disabledReason={deletionRestriction?.message}
        onPress={() => setIsDeleting(true)}
      />
      {setDefaultKey.error && <Banner tone="danger" message={setDefaultKey.error.message} className="mt-2" />}
    </Sheet>
  );
}
