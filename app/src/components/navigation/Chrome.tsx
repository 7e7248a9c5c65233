import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreensContext } from '../../providers/navigation/useNav';
import { useSession } from '../../providers/session/useSession';
import { useLayout } from '../../providers/theme/useLayout';
import { OfficeMenu } from './OfficeMenu';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { tabsOf } from './tabsOf';
import { useIsKeyboardUp } from './useIsKeyboardUp';

/** What stays around every screen: a tab bar, or for an agent the sidebar or its phone form. */
export function Chrome({ state, children }: { state: NavigationState; children: ReactNode }) {
  const screens = use(ScreensContext);
  const tabs = useMemo(() => tabsOf(screens), [screens]);
  const { user } = useSession();
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardUp = useIsKeyboardUp();
  const [tabsState] = state.routes;
  const current = (tabsState && getFocusedRouteNameFromRoute(tabsState)) ?? tabs[0]?.name;
  const hasSidebar = user?.role === 'agent' && isWide;
  const Bar = user?.role === 'agent' ? OfficeMenu : TabBar;
  return (
    <View style={[styles.filling, hasSidebar && styles.row]}>
      {hasSidebar && <Sidebar tabs={tabs} current={current} />}
      <View
        role="main"
        style={[styles.filling, (!user || hasSidebar) && !isKeyboardUp && { paddingBottom: bottom }]}
      >
        {children}
      </View>
      {user && !hasSidebar && (
        <View style={isKeyboardUp && styles.hidden}>
          <Bar tabs={tabs} current={current} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row' },
});
