import type { Area } from '@/navigation/area';

export type VisitsParams = object;

export const visitsArea: Area<VisitsParams> = { routes: {} };
