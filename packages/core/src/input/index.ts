export * from './date';
export * from './number';
export * from './phone';
export * from './time';
export * from './typed';
