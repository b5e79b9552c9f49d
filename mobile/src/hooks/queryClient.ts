import type { Kind } from '@care-binder/core/records';
import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';

import { onBinderChange } from '@/db';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { kinds: readonly Kind[] | 'all' };
  }
}

// Reads come from the device, so they need no network and go stale only when something is written.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

// Answers that arrive together are drawn together, and not each in a turn of its own.
const notices: (() => void)[] = [];
notifyManager.setScheduler((notice) => {
  if (notices.push(notice) === 1) setTimeout(() => notices.splice(0).forEach((notify) => notify()));
});

export function refreshQueriesOnChange(): () => void {
  return onBinderChange((changed) => {
    const predicate = ({ meta }: Query): boolean =>
      !!meta && (changed === 'all' || meta.kinds === 'all' || meta.kinds.some((kind) => changed.has(kind)));
    // A cached answer would show for a moment before its refetch, and a form would start from it.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
  });
}
