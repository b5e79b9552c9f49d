export const NETWORK_GZIPS = false;

const EVENTS = ['online', 'offline'] as const;

// In Chromium netinfo listens to `navigator.connection` alone, and not to these.
export function onNetworkChange(listener: () => void): () => void {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => {
    for (const event of EVENTS) window.removeEventListener(event, listener);
  };
}
