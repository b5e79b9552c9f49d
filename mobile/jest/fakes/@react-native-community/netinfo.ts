const listeners = new Set<() => void>();
let pingsGoogle = true;

export function announceNetworkChange(): void {
  for (const listener of listeners) listener();
}

export default {
  configure({ reachabilityShouldRun }: { reachabilityShouldRun?: () => boolean }): void {
    pingsGoogle = reachabilityShouldRun?.() ?? true;
    // The real one drops its listeners too.
    listeners.clear();
  },
  addEventListener(listener: () => void): () => void {
    if (pingsGoogle) throw new Error('netinfo would have pinged Google');
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
