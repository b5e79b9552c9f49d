export type * from './binder';
export type { ChangeListener, ChangeSource } from './database';
export * from './errors';
export type { FileEntry, FileStates } from './fileStates';
export type { BinderOwner, FirstSync, SyncProgress } from './meta';
export type { PendingRecord } from './pending';
export type { Exchange, Replica } from './replica';
export type { SqlConnection, SqlValue } from './sql';
export * from './store';
