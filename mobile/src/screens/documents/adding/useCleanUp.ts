import { useEffect, useRef } from 'react';

/** Collects what must be done when the screen closes. What is handed over after that is done at once. */
export function useCleanUp(): (cleanUp: () => void) => void {
  const waiting = useRef<(() => void)[] | null>([]);
  useEffect(() => {
    const cleanUps = (waiting.current ??= []);
    return () => {
      waiting.current = null;
      cleanUps.forEach((cleanUp) => cleanUp());
    };
  }, []);
  return (cleanUp) => void (waiting.current ? waiting.current.push(cleanUp) : cleanUp());
}
