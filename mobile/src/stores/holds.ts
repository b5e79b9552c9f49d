import { useEffect } from 'react';
import { create } from 'zustand';

/** How many screens must not be taken away just now. */
export const useHolds = create(() => 0);

/** Keeps an ending session from replacing this screen while someone types in it or reads it in an emergency. */
export function useHoldScreen(isHeld: boolean): void {
  useEffect(() => {
    if (!isHeld) return;
    useHolds.setState((holds) => holds + 1, true);
    return () => useHolds.setState((holds) => holds - 1, true);
  }, [isHeld]);
}
