export * from './cards';
export * from './coverage';
