import { defineNamespace } from '@/shared/i18n';

import en from './en.json';
import ptBR from './pt-BR.json';

export default defineNamespace(ptBR, en);
