import type { Health } from '@care-binder/core/api';
import { useQuery } from '@tanstack/react-query';

import { useSettings } from '@/stores/settings';
import { useSyncStatus } from '@/stores/syncStatus';
import { api } from '@/sync';

/** Who sets subscriptions on this server. Unknown until it has answered. */
export function useBillingMode(): Health['billing'] | undefined {
  const serverUrl = useSettings((settings) => settings.serverUrl);
  const offline = useSyncStatus((status) => status.offline);
  const health = useQuery({ queryKey: ['health', serverUrl], queryFn: api.health, staleTime: 0, enabled: !offline });
  return health.data?.billing;
}
