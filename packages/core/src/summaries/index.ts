export * from './assistant';
export * from './trends';
