import type { Area } from '@/navigation/area';

export type AssistantParams = object;

export const assistantArea: Area<AssistantParams> = { routes: {} };
