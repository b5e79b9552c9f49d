import type { Area } from '@/navigation/area';

export type MedicationsParams = object;

export const medicationsArea: Area<MedicationsParams> = { routes: {} };
