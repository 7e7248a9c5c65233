import { NavigationContext, NavigationRouteContext, type Route } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';

type Hold = (route: Route<string>) => () => void;

const HoldContext = createContext<Hold | undefined>(undefined);
const UnderDialogContext = createContext(false);

export const useIsUnderDialog = () => use(UnderDialogContext);

/**
 * Keeps a screen's parameters as they were while a dialog is open on it. A browser's Back would otherwise take away
 * the detail that the dialog belongs to, and all that was typed in it.
 */
export function RouteHolder({ children }: { children: ReactNode }) {
  const route = use(NavigationRouteContext);
  const [held, setHeld] = useState<Route<string>[]>([]);
  const [hold] = useState<Hold>(() => (route: Route<string>) => {
    setHeld((routes) => [...routes, route]);
    return () => setHeld((routes) => routes.slice(0, -1));
  });
  return (
    <HoldContext value={hold}>
      <UnderDialogContext value={held.length > 0}>
        <NavigationRouteContext value={held[0] ?? route}>{children}</NavigationRouteContext>
      </UnderDialogContext>
    </HoldContext>
  );
}

/**
 * For a dialog: calls `onLeft` when navigation leaves the screen beneath it. Returns a function that goes back
 * there.
 */
export function useHeldRoute(onLeft: () => void) {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const hold = use(HoldContext);
  useLayoutEffect(() => route && hold?.(route), [route, hold]);

  const isLeft = () => {
    if (!navigation || !route) return false;
    const now = navigation.getState().routes.find(({ key }) => key === route.key);
    return !navigation.isFocused() || JSON.stringify(now?.params) !== JSON.stringify(route.params);
  };
  const check = useEffectEvent(() => isLeft() && onLeft());
  useEffect(() => navigation?.addListener('blur', () => check()), [navigation]);
  useEffect(() => navigation?.addListener('state', () => check()), [navigation]);

  return () => {
    if (route && isLeft()) navigation?.navigate(route.name, route.params, { pop: true });
  };
}
