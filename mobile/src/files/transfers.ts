import type { TransferWatch } from '@/platform/transfer';

import { note } from './state';

/** A dead Wi-Fi link can leave a connection open for ever. */
const STALL_MS = 60_000;

const running = new Set<AbortController>();

/** Shows a transfer's progress, and breaks it off when nothing has moved for a minute. */
export async function watched<Result>(
  direction: 'sending' | 'fetching',
  { id, sizeBytes }: { id: string; sizeBytes: number },
  transfer: (watch: TransferWatch) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let stall: ReturnType<typeof setTimeout> | undefined;

  function onProgress(bytesSoFar: number): void {
    if (!running.has(controller)) return;
    clearTimeout(stall);
    stall = setTimeout(() => controller.abort(), STALL_MS);
    note(direction, id, Math.min(1, bytesSoFar / sizeBytes));
  }

  running.add(controller);
  onProgress(0);
  try {
    return await transfer({ signal: controller.signal, onProgress });
  } finally {
    clearTimeout(stall);
    running.delete(controller);
  }
}

export function stopTransfers(): void {
  for (const controller of running) controller.abort();
}
