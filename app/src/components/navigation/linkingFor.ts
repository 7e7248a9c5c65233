import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { tabsRoute } from '../../providers/navigation/useNav';
import { appLinkPrefixes } from '../../services/appLinks';
import { launchLinkOptions } from '../../services/launchLink';
import { isTab, type ScreenEntry } from '../../types/screens';

const pathsOf = (screens: ScreenEntry[]) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Gives each screen its URL. One opened by URL gets its tab beneath it, so Back has somewhere to go. */
export function linkingFor(screens: ScreenEntry[], isSignedIn: boolean): LinkingOptions<ParamListBase> {
  const stacked = screens.filter((screen) => !isTab(screen));
  return {
    prefixes: appLinkPrefixes,
    ...launchLinkOptions(isSignedIn),
    config: {
      screens: { [tabsRoute]: { screens: pathsOf(screens.filter(isTab)) }, ...pathsOf(stacked) } as never,
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const opened = stacked.find(({ name }) => name === state?.routes[0]?.name);
      if (!state || !opened) return state;
      return {
        index: 1,
        routes: [{ name: tabsRoute, state: { routes: [{ name: opened.tab }] } }, ...state.routes],
      };
    },
    // With no action, React Navigation resets the stack to the link's state. Its default action would drop the tab beneath.
    getActionFromState: () => undefined,
  };
}
