/** What only a web page has. A phone has no title bar, and scales text by itself. */
export const page = {
  setTitle(_title: string) {},
  setLanguage(_language: string) {},
  keepForOffline() {},
  askBeforeUnload: (_hasChanges: () => boolean) => () => {},
  fontScale: undefined as number | undefined,
};
