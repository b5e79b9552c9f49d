import { t } from '@care-binder/core/i18n';

import { toast } from '@/stores/toast';

/** Installs the service worker, and looks for a release whenever the person comes back to the tab. */
export function keepForOffline(): void {
  const { serviceWorker } = navigator;
  let controlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    // The tab never reloads by itself, because someone may be typing or reading Emergency.
    if (controlled) toast(t('shell.release.ready'), { label: t('shell.release.reload'), run: () => location.reload() });
    controlled = true;
  });

  // It fails with no network, and is tried again at the next chance.
  const check = (): void =>
    void serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => {});
  check();
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', () => document.hidden || check());
}
