export * from './assistant';
export * from './emergency';
export * from './emergencyGaps';
export * from './emergencyWording';
export * from './listing';
export * from './trends';
export * from './visitSheet';
export * from './medications';
