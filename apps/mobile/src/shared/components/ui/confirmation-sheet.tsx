import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer'> {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabledReason?: string | null;
  error?: string | null;
}

export function ConfirmationSheet({
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  disabledReason,
  error,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation('ui');

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={sheetProps.onClose} />
        </>
      }
    >
      <View className="gap-3">
        {description ? <Text color="mutedText">{description}</Text> : null}
        {children}
        {error ? <Banner tone="danger" message={error} /> : null}
      </View>
    </Sheet>
  );
}
