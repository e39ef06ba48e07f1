import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ui';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

/** Asks before typed data is lost. */
export function DiscardSheet({ onDiscard, ...sheetProps }: DiscardSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('discard.title')}
      description={t('discard.description')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
