export { api } from './api';
export { onSynced, syncNow } from './engine';
export { registerFileKeeper, type FileKeeper } from './fileKeeper';
export { startSync } from './start';
export { readToken } from './token';
