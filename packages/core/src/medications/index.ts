export * from './history';
export * from './status';
export * from './changes';
export * from './groups';
export * from './wording';
export * from './corrections';
export * from './schedule';
