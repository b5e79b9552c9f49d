export * from './engine';
export * from './merge';
export type { SessionEnd, SyncOutcome, SyncStatus } from './status';
