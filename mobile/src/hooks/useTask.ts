import { useMutation } from '@tanstack/react-query';

import { toast } from '@/stores/toast';

/** Work behind a button: `busy` while it runs, and a toast if it fails. */
export function useTask(work: () => Promise<unknown>): { onPress: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: work, onError: ({ message }) => toast(message), gcTime: 0 });
  return { onPress: () => void (isPending || mutate()), busy: isPending };
}
