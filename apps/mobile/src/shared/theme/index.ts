export * from './theme-provider';
export * from './theme-scope';
export * from './tokens';
export * from './use-app-fonts';
