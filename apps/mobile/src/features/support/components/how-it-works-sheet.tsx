import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Sheet, type SheetProps } from '@/shared/components/ui';

const STEPS = [
  { name: 'ask', icon: HandHeart, tone: 'primary' },
  { name: 'fund', icon: UsersRound, tone: 'primary' },
  { name: 'repay', icon: CalendarCheck, tone: 'primary' },
  { name: 'risk', icon: ShieldAlert, tone: 'warning' },
] as const;

export function HowItWorksSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation('support');
  return (
    <Sheet {...props} title={t('help.title')} footer={<Button label={t('help.done')} onPress={props.onClose} />}>
      {STEPS.map(({ name, ...rowProps }) => (
        <ListRow
          key={name}
          title={t(`help.${name}.title`)}
          subtitle={t(`help.${name}.text`)}
          hasDivider={false}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
