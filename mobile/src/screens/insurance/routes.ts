import type { Area } from '@/navigation/area';

export type InsuranceParams = object;

export const insuranceArea: Area<InsuranceParams> = { routes: {} };
