import type { Area } from '@/navigation/area';

export type BinderParams = object;

export const binderArea: Area<BinderParams> = { routes: {} };
