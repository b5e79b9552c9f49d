export * from './allergies';
export * from './binder/document';
export * from './emergency';
export { html, type Content, type Html } from './html';
export * from './medications';
export * from './page';
export * from './paper';
export * from './parts';
export * from './visitSheet';
