import type { Area } from '@/navigation/area';

import { AssistantScreen } from './AssistantScreen';

export type AssistantParams = object;

export const assistantArea: Area<AssistantParams> = { routes: {}, tabs: { Assistant: () => AssistantScreen } };
