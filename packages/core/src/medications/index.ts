export * from './history';
export * from './status';
