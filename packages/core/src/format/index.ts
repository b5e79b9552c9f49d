export * from './dates';
export * from './fields';
export * from './phone';
export * from './weight';
