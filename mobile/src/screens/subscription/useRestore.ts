import { t } from '@care-binder/core/i18n';

import { useTask } from '@/hooks/useTask';
import { restoreSubscription } from '@/stores/subscription';
import { toast } from '@/stores/toast';

export function useRestore(): ReturnType<typeof useTask> {
  return useTask(async () => {
    toast(t((await restoreSubscription()) ? 'subscription.restored' : 'subscription.nothingToRestore'));
  });
}
