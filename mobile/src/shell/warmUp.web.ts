import { allAreas } from '@/navigation/areas';

/** Evaluates the code of every screen, one to a turn, so that a first visit is as quick as a later one. */
export function warmUp(): void {
  const areas = allAreas();
  const screens = [
    ...areas.flatMap(({ tabs = {}, binderCards = [] }) => [...Object.values(tabs), ...binderCards]),
    ...areas.flatMap(({ kinds = {} }) => Object.values(kinds).flatMap((views) => Object.values(views))),
    ...areas.flatMap(({ routes }) => Object.values<{ screen: () => unknown }>(routes).map(({ screen }) => screen)),
  ];
  const next = (): void => {
    if (screens.shift()?.()) setTimeout(next);
  };
  next();
}
