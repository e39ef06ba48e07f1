export { AmountKeypad } from './components/amount-keypad';
export { type AmountEntry, AmountScreen } from './components/amount-screen';
export { PaymentResolver } from './components/payment-resolver';
export { PaymentScreen } from './components/payment-screen';
export { PaymentSheet } from './components/payment-sheet';
export { SourceAccountChip, SourceAccountRow } from './components/source-account';
export { definePaymentRequest, type Payment } from './payment-request';
export { openReceipt } from './use-payment';
export { useSourceAccount } from './use-source-account';
