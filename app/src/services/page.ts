/** What only a web page has. A phone has no title bar, and scales text by itself. */
export const page = {
  setSiteName(_name: string) {},
  setTitle(_title: string) {},
  setLanguage(_language: string) {},
  keepForOffline() {},
  askBeforeUnload: (_hasChanges: () => boolean) => () => {},
  keptThroughReload: <T>(_key: string): T | null => null,
  keepThroughReload: (_key: string, _valueNow: () => unknown) => () => {},
  fontScale: undefined as number | undefined,
};
