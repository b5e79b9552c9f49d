import { useEffect, useEffectEvent, type RefObject } from 'react';

/** How much wheel movement doubles the size. */
const WHEEL_PER_DOUBLING = 200;

export interface Point {
  x: number;
  y: number;
}

/** Two fingers, or a trackpad's pinch, which arrives as the wheel with Ctrl. The point is within the element. */
export function usePinch(element: RefObject<HTMLElement | null>, onPinch: (factor: number, at: Point) => void): void {
  const pinch = useEffectEvent((event: Event, factor: number, x: number, y: number) => {
    if (event.cancelable) event.preventDefault();
    const { left, top } = element.current!.getBoundingClientRect();
    onPinch(factor, { x: x - left, y: y - top });
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    let lastSpread = 0;

    function followFingers(event: TouchEvent): void {
      const [one, other] = event.touches;
      if (!one || !other) return;
      const spread = Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY);
      if (event.type === 'touchmove' && lastSpread > 0) {
        pinch(event, spread / lastSpread, (one.clientX + other.clientX) / 2, (one.clientY + other.clientY) / 2);
      }
      lastSpread = spread;
    }

    function followWheel(event: WheelEvent): void {
      if (event.ctrlKey) pinch(event, 2 ** (-event.deltaY / WHEEL_PER_DOUBLING), event.clientX, event.clientY);
    }

    element.current!.addEventListener('touchstart', followFingers, options);
    element.current!.addEventListener('touchmove', followFingers, options);
    element.current!.addEventListener('wheel', followWheel, options);
    return () => listening.abort();
  }, [element]);
}
