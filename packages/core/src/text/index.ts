export * from './fold';
export * from './excerpt';
