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
  /** react-native-web always reports 1, whatever the browser's font size. */
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
};
