import type { Schemas } from '@/shared/api';

export type Merchant = Schemas['MerchantResponse'];
export type MerchantCategory = Schemas['MerchantCategory'];
export type MerchantDetail = Schemas['MerchantDetailResponse'];
export type MerchantPayment = Schemas['MerchantPaymentResponse'];
export type DirectoryEntry = Schemas['DirectoryEntryResponse'];
export type Checkout = Schemas['CheckoutResponse'];
export type PaymentTarget = Schemas['PaymentCodeResponse']['target'];

/** The parts of a merchant's link, as they are written in it. */
export type MerchantLinkParams = { code: string; amount?: string; order?: string };
