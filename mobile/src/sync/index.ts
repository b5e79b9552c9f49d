export { api } from './api';
export { onSynced, syncNow } from './engine';
export { registerFileKeeper } from './fileKeeper';
export { startSync } from './start';
