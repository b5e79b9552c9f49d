import { Refusal } from '../../errors';

export interface Cursor {
  /** The device has every record up to this `seq`. */
  position: number;
  /** The account's newest write when the cursor was given out; empty before the first. */
  mark: string;
}

export function readCursor(cursor: string | null): Cursor {
  const [, position, mark] = /^(\d{1,15})\.([\w-]{0,32})$/.exec(cursor ?? '0.') ?? [];
  if (mark === undefined) throw new Refusal('cursor_unknown');
  return { position: Number(position), mark };
}

export function writeCursor({ position, mark }: Cursor): string {
  return `${position}.${mark}`;
}
