export * from './compare';
export * from './settle';
