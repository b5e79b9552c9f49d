import { Children, useDeferredValue, type ReactNode } from 'react';

interface TopFirstProps {
  /** How many of the children fill a phone's screen. */
  count: number;
  children: ReactNode;
}

/** Paints what shows without scrolling first, and the rest straight after. */
export function TopFirst({ count, children }: TopFirstProps): ReactNode {
  const isTopPainted = useDeferredValue(true, false);
  return Children.toArray(children).slice(0, isTopPainted ? undefined : count);
}
