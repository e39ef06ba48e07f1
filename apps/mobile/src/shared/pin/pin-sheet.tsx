import { useTranslation } from 'react-i18next';

import { Sheet, Text } from '@/shared/components/ui';

import { PinEntry } from './pin-entry';

interface PinSheetProps {
  isOpen: boolean;
  title: string;
  description?: string;
  onClose: () => void;
  /** A rejection is shown in the sheet. After a success the caller closes it. */
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Confirms an action that is not a payment with the PIN. */
export function PinSheet({ description, onSubmit, ...sheetProps }: PinSheetProps) {
  const { t } = useTranslation('pin');

  return (
    <Sheet
      {...sheetProps}
      footer={<PinEntry prompt={t('prompt')} onSubmit={onSubmit} onForgotPin={sheetProps.onClose} />}
    >
      {description ? <Text color="mutedText">{description}</Text> : null}
    </Sheet>
  );
}
