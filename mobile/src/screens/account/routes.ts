import type { Area } from '@/navigation/area';

export type AccountParams = object;

export const accountArea: Area<AccountParams> = { routes: {} };
