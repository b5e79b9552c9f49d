import type { Picked } from '@/platform/pickers';

let waiting: Picked[] = [];

/** Files dropped on the list wait here for the form, since a route's params end up in the address bar. */
export function handOver(files: Picked[]): void {
  waiting = files;
}

export function takeHandedOver(): Picked[] {
  return waiting.splice(0);
}
