import type { ReactElement } from 'react';

export function SyncBadge(): ReactElement | null {
  return null;
}
