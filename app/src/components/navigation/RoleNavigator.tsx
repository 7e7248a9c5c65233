import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { tabBackBehavior } from '../../providers/navigation/toTab';
import { ScreensContext, tabsRoute } from '../../providers/navigation/useNav';
import { useSession } from '../../providers/session/useSession';
import { useColors } from '../../providers/theme/useColors';
import { isTab, type ScreenEntry } from '../../types/screens';
import { Chrome } from './Chrome';
import { linkingFor } from './linkingFor';
import { screenComponentFor } from './screenComponentFor';
import { SignedInEffects } from './SignedInEffects';
import { tabsOf } from './tabsOf';
import { withDetailHistory } from './withDetailHistory';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const noTabBar = () => null;

// A browser detaches a screen with `display: none`, which costs a list its place.
const detachInactiveScreens = Platform.OS !== 'web';

/** One stack for the role, with the tabs at its bottom. The tab bar is drawn around the stack, so it never leaves. */
function navigatorFor(screens: ScreenEntry[]) {
  const tabs = tabsOf(screens).map((screen) => (
    <Tab.Screen key={screen.name} name={screen.name} component={screenComponentFor(screen)} />
  ));
  const Tabs = () => (
    <Tab.Navigator
      detachInactiveScreens={detachInactiveScreens}
      tabBar={noTabBar}
      backBehavior={tabBackBehavior}
      UNSTABLE_router={withDetailHistory}
      screenOptions={{ headerShown: false }}
    >
      {tabs}
    </Tab.Navigator>
  );
  return (
    <Stack.Navigator
      detachInactiveScreens={detachInactiveScreens}
      layout={({ state, children }) => <Chrome state={state}>{children}</Chrome>}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      <Stack.Screen name={tabsRoute} component={Tabs} />
      {screens
        .filter((screen) => !isTab(screen))
        .map((screen) => (
          <Stack.Screen key={screen.name} name={screen.name} component={screenComponentFor(screen)} />
        ))}
    </Stack.Navigator>
  );
}

export function RoleNavigator({ screens }: { screens: ScreenEntry[] }) {
  const { background } = useColors();
  const isSignedIn = useSession().user !== null;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const { linking, navigator } = useMemo(
    () => ({ linking: linkingFor(screens, isSignedIn), navigator: navigatorFor(screens) }),
    [screens, isSignedIn],
  );
  return (
    <ScreensContext value={screens}>
      <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
        {navigator}
        {isSignedIn && <SignedInEffects />}
      </NavigationContainer>
    </ScreensContext>
  );
}
