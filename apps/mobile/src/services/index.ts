export * from './audio';
export * from './billing';
export * from './clock';
export type * from './device';
export * from './files';
export type * from './services';
export type * from './storage';
