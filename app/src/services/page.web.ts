export const page = {
  setTitle(title: string) {
    document.title = title;
  },
  setLanguage(language: string) {
    document.documentElement.lang = language;
  },
  /** react-native-web always reports 1, whatever the browser's font size. */
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
};
