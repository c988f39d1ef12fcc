/** Browsers allow a service worker only on https and localhost. The development server has none. */
export function keepShellOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Offline these fail, and the worker that is there carries on.
  const registering = navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  // The browser looks for a new version on each load, but a tab can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registering.then((registration) => registration?.update()).catch(() => undefined);
  });
}
