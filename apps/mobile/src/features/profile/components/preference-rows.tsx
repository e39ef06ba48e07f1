import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useApiMutation } from '@/shared/api';
import { type IconComponent, ListRow, type Option, OptionList, Sheet } from '@/shared/components/ui';
import type { Language } from '@/shared/i18n';
import { setLanguage, setTheme, THEME_PREFERENCES, usePreferences } from '@/shared/preferences';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };
// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'pt-BR', label: 'Português' },
  { value: 'en', label: 'English' },
];

interface PreferenceRowProps<Value> {
  title: string;
  icon: IconComponent;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value extends string>({ title, icon, options, value, onChange }: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={selectedLabel} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OptionList label={title} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}

export function ThemeRow() {
  const { t } = useTranslation('profile');
  const theme = usePreferences((preferences) => preferences.theme);
  const options = THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`), icon: THEME_ICONS[value] }));

  return <PreferenceRow title={t('theme.title')} icon={SunMoon} options={options} value={theme} onChange={setTheme} />;
}

export function LanguageRow() {
  const { t } = useTranslation('profile');
  const language = usePreferences((preferences) => preferences.language);
  // The server writes SMS and email in the stored language, and notifications in the request's.
  const update = useApiMutation({
    mutationFn: (selectedLanguage: Language) => api.patch('/me', { body: { language: selectedLanguage } }),
    invalidates: ['me', 'notifications'],
  });

  function changeLanguage(selectedLanguage: Language): void {
    setLanguage(selectedLanguage);
    update.mutate(selectedLanguage);
  }

  return (
    <PreferenceRow
      title={t('language')}
      icon={Languages}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={changeLanguage}
    />
  );
}
