export * from './format-original-amount';
export * from './queries';
export * from './transaction-row';
export * from './use-counterparty-name';
export * from './use-receipt';
