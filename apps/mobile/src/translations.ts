import auth from '@/features/auth/locales';
import cards from '@/features/cards/locales';
import chat from '@/features/chat/locales';
import bills from '@/features/bills/locales';
import home from '@/features/home/locales';
import merchants from '@/features/merchants/locales';
import notifications from '@/features/notifications/locales';
import profile from '@/features/profile/locales';
import receipt from '@/features/receipt/locales';
import receive from '@/features/receive/locales';
import shell from '@/features/shell/locales';
import support from '@/features/support/locales';
import statement from '@/features/statement/locales';
import subAccounts from '@/features/sub-accounts/locales';
import transfer from '@/features/transfer/locales';
import withdrawals from '@/features/withdrawals/locales';
import accountNames from '@/shared/accounts/locales';
import address from '@/shared/address/locales';
import cardNames from '@/shared/cards/locales';
import ui from '@/shared/components/ui/locales';
import common from '@/shared/i18n/locales';
import oneTimeCode from '@/shared/one-time-code/locales';
import payment from '@/shared/payment/locales';
import pin from '@/shared/pin/locales';
import session from '@/shared/session/locales';
import transactions from '@/shared/transactions/locales';

/** Every i18next namespace, by name. */
export const translations = {
  accountNames,
  address,
  auth,
  chat,
  bills,
  cardNames,
  cards,
  common,
  home,
  merchants,
  notifications,
  oneTimeCode,
  payment,
  pin,
  profile,
  receipt,
  receive,
  session,
  shell,
  support,
  statement,
  subAccounts,
  transactions,
  transfer,
  ui,
  withdrawals,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof translations]: (typeof translations)[Name]['pt-BR'] };
  }
}
