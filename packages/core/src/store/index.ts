export type * from './binder';
