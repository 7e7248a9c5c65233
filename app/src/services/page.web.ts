import { onSignOut } from './signOutTasks';

/** This tab's own storage, which a browser may block or have no room in. */
function inTab<T>(work: (storage: Storage) => T) {
  try {
    return work(sessionStorage);
  } catch {
    return null;
  }
}

onSignOut(() => inTab((tab) => tab.clear()));

const titleParts = { title: '', siteName: '' };

function showTitle(change: Partial<typeof titleParts>) {
  const { title, siteName } = Object.assign(titleParts, change);
  document.title = [title, siteName].filter(Boolean).join(' · ') || document.title;
}

export const page = {
  setSiteName: (siteName: string) => showTitle({ siteName }),
  setTitle: (title: string) => showTitle({ title }),
  setLanguage(language: string) {
    document.documentElement.lang = language;
  },
  keepForOffline() {
    // A browser offers service workers to https and loopback only, and may refuse them there.
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  },
  /** Has the browser ask before a reload or a closed tab loses changes. Returns what stops it. */
  askBeforeUnload(hasChanges: () => boolean) {
    const ask = (event: Event) => hasChanges() && event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
  keptThroughReload: <T>(key: string) => inTab((tab) => JSON.parse(tab.getItem(key) ?? 'null') as T | null),
  /** Stores the value whenever the page is hidden, since a phone may drop a hidden tab unannounced. Returns what stops it. */
  keepThroughReload(key: string, valueNow: () => unknown) {
    const keep = () => inTab((tab) => tab.setItem(key, JSON.stringify(valueNow() ?? null)));
    document.addEventListener('visibilitychange', keep);
    window.addEventListener('pagehide', keep);
    return () => {
      document.removeEventListener('visibilitychange', keep);
      window.removeEventListener('pagehide', keep);
      inTab((tab) => tab.removeItem(key));
    };
  },
  /** react-native-web always reports 1, whatever the browser's font size. */
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
};
