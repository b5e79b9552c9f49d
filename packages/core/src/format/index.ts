export * from './amounts';
export * from './dates';
export * from './fields';
export * from './phone';
export * from './weight';
