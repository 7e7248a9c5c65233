import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrand } from '../../providers/queries/useBrand';
import { useSession } from '../../providers/session/useSession';
import { useColors } from '../../providers/theme/useColors';
import { page } from '../../services/page';
import { DemoSlot } from '../demo/DemoSlot';
import { AboveKeyboard } from '../ui/AboveKeyboard';
import { FailedScreen } from './CrashBoundary';
import { OfflineBanner } from './OfflineBanner';
import { RoleNavigator } from './RoleNavigator';
import { useRoleScreens } from './useRoleScreens';

function NameInPageTitle() {
  const { name } = useBrand();
  useEffect(() => page.setSiteName(name), [name]);
  return null;
}

export function Root() {
  const { top, left, right } = useSafeAreaInsets();
  const { screens, hasFailed, retry } = useRoleScreens(useSession().user?.role);
  const backgroundColor = useColors().background;
  const isReady = screens !== undefined || hasFailed;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <AboveKeyboard>
      <View style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <StatusBar style="auto" />
        <NameInPageTitle />
        <DemoSlot>
          <OfflineBanner />
          {screens ? <RoleNavigator screens={screens} /> : hasFailed && <FailedScreen onRetry={retry} />}
        </DemoSlot>
      </View>
    </AboveKeyboard>
  );
}
