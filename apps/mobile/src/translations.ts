import ui from '@/shared/components/ui/locales';
import common from '@/shared/i18n/locales';

/** Every i18next namespace, by name. */
export const translations = {
  common,
  ui,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof translations]: (typeof translations)[Name]['pt-BR'] };
  }
}
