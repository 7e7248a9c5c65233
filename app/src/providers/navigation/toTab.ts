import {
  CommonActions,
  TabRouter,
  type NavigationState,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { Platform } from 'react-native';

/** A browser's Back retraces every step. Android's visits each tab once. */
export const tabBackBehavior = Platform.OS === 'web' ? 'fullHistory' : 'history';

const tabRouter = TabRouter({ backBehavior: tabBackBehavior });

/**
 * Closes the stack's screens and shows a tab, perhaps with one new screen over it. It is a single action, so that
 * a form with unsaved changes can block it, and dispatch it again once the user agrees.
 */
export function toTab(
  stack: NavigationState | undefined,
  name: string,
  params?: object,
  ...over: { name: string; params?: object }[]
) {
  const [first] = stack?.routes ?? [];
  if (!stack || !first) return undefined;
  const tabs = first.state?.stale === false ? (first.state as TabNavigationState<ParamListBase>) : undefined;
  const choose = CommonActions.navigate(name, params);
  if (tabs && stack.index === 0 && over.length === 0) return { ...choose, target: tabs.key };

  // A notification may be followed before the tabs are drawn.
  const state = tabs
    ? tabRouter.getStateForAction(tabs, choose, { ...tabs, routeParamList: {}, routeGetIdList: {} })
    : { routes: [{ name, params }] };
  // Navigating to the tabs by name would draw both navigators twice.
  const next = { ...stack, index: over.length, routes: [{ ...first, state }, ...over] };
  return { ...CommonActions.reset(next as NavigationState), target: stack.key };
}
