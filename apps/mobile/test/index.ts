export { createId, Refusal } from './fake-api/define';
export * from './fake-api/factories';
export { fakeApi } from './fake-api/server';
export { bank } from './fake-api/state';
export * from './render-app';
export * from './user-actions';
