import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../providers/session/useSession';
import { useColors } from '../../providers/theme/useColors';
import { DemoSlot } from '../demo/DemoSlot';
import { AboveKeyboard } from '../ui/AboveKeyboard';
import { FailedScreen } from './CrashBoundary';
import { OfflineBanner } from './OfflineBanner';
import { RoleNavigator } from './RoleNavigator';
import { useRoleScreens } from './useRoleScreens';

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
        <DemoSlot>
          <OfflineBanner />
          {screens ? <RoleNavigator screens={screens} /> : hasFailed && <FailedScreen onRetry={retry} />}
        </DemoSlot>
      </View>
    </AboveKeyboard>
  );
}
