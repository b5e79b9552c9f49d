import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/hooks/useLazyModule';

/** The list asks for it once its entries are drawn, so that it is ready before the chart is opened. */
export function useChartCode(isWanted: boolean): UseQueryResult<typeof import('./TrendChart')> {
  return useLazyModule('chart', () => import('./TrendChart'), isWanted);
}
