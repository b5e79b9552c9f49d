import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Code behind `import()`. Unlike `lazy`, a failed load can be retried, and Suspense does not hold the result back. */
export function useLazyModule<Module>(
  name: string,
  load: () => Promise<Module>,
  enabled = true,
): UseQueryResult<Module> {
  return useQuery({ queryKey: ['module', name], queryFn: load, enabled, gcTime: Infinity, structuralSharing: false });
}
