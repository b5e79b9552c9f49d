import { fileURLToPath } from 'node:url';

export { version as VERSION } from '../../package.json';

// These hold from src and from dist alike, which is why this file sits at the top of src.
export const MIGRATIONS_DIR = fileURLToPath(new URL('migrations', import.meta.url));
export const BUILT_WEB_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
