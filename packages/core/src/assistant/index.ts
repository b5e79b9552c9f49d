export * from './advice';
export * from './emergency';
export * from './replies';
