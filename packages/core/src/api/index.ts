export * from './account';
export * from './assistant';
export * from './client';
export * from './entitlement';
export * from './errors';
export * from './health';
export * from './refusals';
export * from './sync';
