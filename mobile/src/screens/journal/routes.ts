import type { Area } from '@/navigation/area';

export type JournalParams = object;

export const journalArea: Area<JournalParams> = { routes: {} };
