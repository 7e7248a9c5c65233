// A browser shows no transition, gesture or header, so React Navigation's routers run here without the views that
// draw those. They would slow each screen's opening, and every later change would pass through them.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '../ui/base/Box';
import { lyingBehind } from '../ui/lyingBehind';

type Props = { children: ReactNode };

function Scene({ isInFront, children }: Props & { isInFront: boolean }) {
  return (
    <Box aria-hidden={!isInFront} style={[styles.scene, !isInFront && styles.behind]}>
      {children}
    </Box>
  );
}

function StackNavigator(props: Props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <Box style={styles.stack}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} isInFront={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </Box>,
  );
}

/** A tab is drawn when it is first opened, and kept. */
function TabNavigator(props: Props) {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index]!.key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);
  return render(
    state.routes
      .filter(({ key }) => opened.includes(key))
      .map(({ key }) => (
        <Scene key={key} isInFront={key === current}>
          {descriptors[key]?.render()}
        </Scene>
      )),
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tab = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  stack: { flex: 1 },
  // Contained, so that a change on a screen lays out nothing around it.
  scene: { position: 'absolute', inset: 0, contain: 'strict' } as ViewStyle,
  behind: { ...lyingBehind, zIndex: -1 },
});
