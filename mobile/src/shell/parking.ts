// A parked tab has given the database to another. Its address says so, and it loads without the app.
const MARK = 'parked';

export const PARK_OTHER_TABS = 'park-other-tabs';

export function isParkedAddress(address: string): boolean {
  return new URL(address).searchParams.has(MARK);
}

export function parkedAddress(address: string): string {
  const url = new URL(address);
  url.searchParams.set(MARK, '1');
  return url.href;
}

export function ordinaryAddress(address: string): string {
  const url = new URL(address);
  url.searchParams.delete(MARK);
  return url.href;
}
