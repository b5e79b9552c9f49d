export * from './standing';
export * from './weight';
