import { useIsFocused, useRoute } from '@react-navigation/native';
import { Fragment, memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { InViewContext } from '../../providers/navigation/useIsInView';
import { RouteHolder } from '../../providers/navigation/RouteHolder';
import { useNav } from '../../providers/navigation/useNav';
import { ActingForContext } from '../../providers/session/useActingFor';
import { isTab, type ScreenEntry } from '../../types/screens';
import { lyingBehind } from '../ui/lyingBehind';
import { ScreenContext } from '../ui/ScreenContext';
import { useFocusReturn } from '../ui/useFocusReturn';
import { CrashBoundary } from './CrashBoundary';

/** Wraps a screen in what it needs to know: whether it is in view, whom it acts for, and the way back. */
export function screenComponentFor(screen: ScreenEntry) {
  const Content = memo(screen.component);
  const Notice = screen.notice;
  const Guard = screen.guard ?? Fragment;
  return function RoutedScreen() {
    const params: { customerId?: string } | undefined = useRoute().params;
    const { back } = useNav();
    const surroundings = useMemo(
      () => ({ onBack: isTab(screen) ? undefined : back, notice: Notice && <Notice /> }),
      [back],
    );
    const isFocused = useIsFocused();
    useFocusReturn(!isFocused);
    // Deferred, so that the new screen is drawn before the old and new ones stop and start their polling.
    const isInView = useDeferredValue(isFocused, false);
    const customerId = screen.path.includes(':customerId') ? params?.customerId : undefined;
    return (
      <InViewContext value={isInView}>
        <ActingForContext value={customerId}>
          <ScreenContext value={surroundings}>
            <View style={[styles.screen, !isFocused && styles.covered]}>
              <CrashBoundary>
                <RouteHolder>
                  <Guard>
                    <Content />
                  </Guard>
                </RouteHolder>
              </CrashBoundary>
            </View>
          </ScreenContext>
        </ActingForContext>
      </InViewContext>
    );
  };
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: lyingBehind });
