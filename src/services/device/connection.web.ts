import type {Platform} from './platformTypes';

export const watchConnection: Platform['watchConnection'] = watcher => {
  const watching = new AbortController();
  const {signal} = watching;
  const report = () => watcher.onOnline(navigator.onLine);
  addEventListener('online', report, {signal});
  addEventListener('offline', report, {signal});
  document.addEventListener(
    'visibilitychange',
    () => document.hidden || watcher.onForeground(),
    {signal},
  );
  report();
  return () => watching.abort();
};
