export * from './card-gradients';
export * from './card-row';
export * from './holder-name';
export * from './holder-name-field';
export * from './queries';
export * from './use-card-name';
