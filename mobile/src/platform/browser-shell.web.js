import { reportError } from './report-error';

/** Calls back with each storage key that another tab changes. */
export function onOtherTabWrite(callback) {
  const listener = (event) => callback(event.key ?? '');
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

// Browsers offer both only to HTTPS and localhost.
export function keepAppOffline() {
  // This also looks for a new release. With no network it fails, and the stored release stays.
  navigator.serviceWorker
    ?.register('/app/service-worker.js', { scope: '/' })
    .then((registration) => registration.update())
    .catch(reportError);
  // Asks the browser not to evict unsent work when space is short.
  navigator.storage?.persist();
}
