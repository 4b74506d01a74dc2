export type * from './api.generated';
export { limits } from './limits.generated';
