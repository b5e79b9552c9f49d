import type { Area } from '@/navigation/area';

export type EmergencyParams = object;

export const emergencyArea: Area<EmergencyParams> = { routes: {} };
