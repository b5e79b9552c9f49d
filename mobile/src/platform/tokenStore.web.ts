import { saved } from '@/stores/saved';

// A browser has no keychain. The token sits beside the binder that it guards, under the same origin.
export const tokenStore = saved<string>('token');
