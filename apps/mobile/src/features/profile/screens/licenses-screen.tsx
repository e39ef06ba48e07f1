import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Screen, SectionHeader, showToast } from '@/shared/components/ui';

import licenses from '../licenses.json';

const SECTIONS = ['content', 'libraries'] as const;

export function LicensesScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'licenses' });
  const openLink = (url: string) => void openURL(url).catch(() => showToast(t('linkFailed'), { kind: 'error' }));

  return (
    <Screen title={t('title')}>
      {SECTIONS.flatMap((section, sectionIndex) => [
        <SectionHeader key={section} title={t(section)} className={sectionIndex > 0 ? 'mt-4' : undefined} />,
        ...licenses[section].map(({ name, license, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={license}
            trailing={<Icon icon={ExternalLink} color="mutedText" size={16} />}
            onPress={() => openLink(url)}
          />
        )),
      ])}
    </Screen>
  );
}
