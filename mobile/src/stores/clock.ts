import { calendarDateOf, type CalendarDate, type Instant } from '@care-binder/core/dates';
import { AppState } from 'react-native';
import { create } from 'zustand';

const TICK_MS = 30_000;

function readClock(): { now: Instant; today: CalendarDate } {
  const moment = new Date();
  return { now: moment.toISOString(), today: calendarDateOf(moment) };
}

const useClock = create(readClock);

/** A screen left open overnight must not go on showing yesterday's medications. */
export function startClock(): () => void {
  const tick = (): void => useClock.setState(readClock());
  tick();
  const timer = setInterval(tick, TICK_MS);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

export function useToday(): CalendarDate {
  return useClock(({ today }) => today);
}

/** Up to half a minute old. For what is written, read the real clock. */
export function useNow(): Instant {
  return useClock(({ now }) => now);
}
