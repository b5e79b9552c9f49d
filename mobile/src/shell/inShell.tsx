import type { ComponentType } from 'react';

/** A phone's own system installs, updates and starts the app. */
export function inShell(App: ComponentType): ComponentType {
  return App;
}
