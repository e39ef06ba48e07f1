export { ServicesContext, useServices } from './context';
export { useKeepAwake, usePreventScreenCapture } from './hooks';
export type * from './types';
