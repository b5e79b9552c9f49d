import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface LayerProps {
  isShown: boolean;
  /** Whether a keyboard or screen reader starts from here when it first shows. */
  takesFocus?: boolean;
  children: ReactNode;
}

/** One of several screens in the same place. A covered one keeps its layout, scroll position and focused control. */
export function Layer({ isShown, takesFocus, children }: LayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isShown) return;
    // In the frame's own turn, since moving the focus lays the page out.
    const frame = requestAnimationFrame(() => {
      const active = document.activeElement;
      const isLost = active === document.body || active?.closest('[aria-hidden="true"]');
      if (!isLost || !(takesFocus || lastFocused.current)) return;
      (lastFocused.current?.isConnected ? lastFocused.current : layer.current)?.focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(frame);
  }, [isShown, takesFocus]);

  return (
    <div
      ref={layer}
      className="bare layer"
      tabIndex={isShown ? -1 : undefined}
      aria-hidden={!isShown}
      onFocus={({ target }) => (lastFocused.current = target)}
    >
      {children}
    </div>
  );
}
