export * from './calendar';
export * from './age';
export * from './zones';
