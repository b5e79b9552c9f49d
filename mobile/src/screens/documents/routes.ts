import type { Area } from '@/navigation/area';

export type DocumentsParams = object;

export const documentsArea: Area<DocumentsParams> = { routes: {} };
