export * from './sqlJs';
export * from './testStore';
