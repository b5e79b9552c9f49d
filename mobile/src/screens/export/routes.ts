import type { Area } from '@/navigation/area';

import { ExportScreen } from './ExportScreen';

export interface ExportParams {
  Export: { profileId: string };
}

export const exportArea: Area<ExportParams> = {
  routes: { Export: { path: 'profiles/:profileId/export', screen: () => ExportScreen } },
};
