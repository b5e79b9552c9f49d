import type { Picked } from './pickers';

export const CAN_DROP_FILES: boolean = false;

/** Hands over files that are dropped on the focused screen, and answers whether some are being dragged over it. */
export function useDroppedFiles(_onDrop: (files: Picked[]) => void): boolean {
  return false;
}
