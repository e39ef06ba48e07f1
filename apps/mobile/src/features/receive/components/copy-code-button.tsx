import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, useCopyToClipboard } from '@/shared/components/ui';

export function CopyCodeButton({ brCode, ...props }: { brCode: string } & Pick<ButtonProps, 'variant' | 'className'>) {
  const { t } = useTranslation('receive');
  const copyToClipboard = useCopyToClipboard();
  return (
    <Button
      label={t('code.copy')}
      icon={Copy}
      onPress={() => void copyToClipboard(brCode, t('code.copied'))}
      {...props}
    />
  );
}
