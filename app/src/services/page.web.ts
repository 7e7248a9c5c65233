export const page = {
  setTitle(title: string) {
    document.title = title;
  },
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
  /** react-native-web always reports 1, whatever the browser's font size. */
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
};
