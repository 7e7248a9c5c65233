import {
  CommonActions,
  NavigationContainerRefContext,
  NavigationRouteContext,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import type { RouteName, Routes } from '../../types/routes';
import { isTab, type ScreenEntry } from '../../types/screens';
import { useActingFor } from '../session/useActingFor';
import { toTab } from './toTab';

/** The screens of the signed-in role. */
export const ScreensContext = createContext<ScreenEntry[]>([]);

/** The stack's first screen, which holds the tabs. */
export const tabsRoute = 'Tabs';

type Params<Name extends RouteName> =
  | Routes[Name]
  | (NonNullable<Routes[Name]> extends never
      ? { customerId: string }
      : Routes[Name] & { customerId: string });

type Go = <Name extends RouteName>(
  name: Name,
  ...params: undefined extends Routes[Name] ? [params?: Params<Name>] : [params: Params<Name>]
) => void;

/** Moves between the role's screens by name, whether they are tabs or lie over them. */
export function useNav() {
  const root = use(NavigationContainerRefContext);
  const routeKey = use(NavigationRouteContext)?.key;
  const screens = use(ScreensContext);
  const customerId = useActingFor();

  return useMemo(() => {
    // A save may end after its screen was left, and must not then close another.
    const isOnTop = () => root?.getRootState()?.routes.at(-1)?.key === routeKey;

    const going =
      (actionFor: (screen: ScreenEntry, params?: object) => NavigationAction | undefined): Go =>
      (name, ...[given]) => {
        const screen = screens.find((entry) => entry.name === name);
        if (!screen) throw new Error(`This role has no ${name} screen`);
        const params = screen.path.includes(':customerId') ? { customerId, ...given } : given;
        const action = isTab(screen) ? toTab(root?.getRootState(), name, params) : actionFor(screen, params);
        if (action) root?.dispatch(action);
      };

    return {
      to: going(({ name }, params) => CommonActions.navigate(name, params)),
      replace: going(({ name }, params) => (isOnTop() ? StackActions.replace(name, params) : undefined)),
      backTo: going(({ name }, params) => StackActions.popTo(name, params, { merge: true })),
      /** Leaves the screens that led here, and opens this one over its own tab. */
      open: going(({ name, tab }, params) => toTab(root?.getRootState(), tab, undefined, { name, params })),
      back() {
        if (isOnTop()) root?.dispatch(StackActions.pop());
      },
      setParams: (params: Record<string, string | undefined>) =>
        root?.dispatch({ ...CommonActions.setParams(params), source: routeKey }),
      has: (name: RouteName) => screens.some((entry) => entry.name === name),
    };
  }, [root, routeKey, screens, customerId]);
}
