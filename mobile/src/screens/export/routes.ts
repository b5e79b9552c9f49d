import type { Area } from '@/navigation/area';

export type ExportParams = object;

export const exportArea: Area<ExportParams> = { routes: {} };
