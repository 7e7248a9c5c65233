import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigationText } from '../../providers/language/translations/useNavigationText';
import { useNav } from '../../providers/navigation/useNav';
import { makeStyles } from '../../providers/theme/makeStyles';
import { contentWidths } from '../../providers/theme/tokens';
import type { ScreenEntry } from '../../types/screens';
import { TabButton } from './TabButton';
import { useNoCount } from './TabCount';
import { tabIcons } from './tabIcons';

export type TabsProps = { tabs: ScreenEntry[]; current: string | undefined };

const Tab = memo(function Tab({
  screen: { tab, useCount = useNoCount },
  selected,
}: {
  screen: ScreenEntry;
  selected: boolean;
}) {
  const t = useNavigationText();
  const nav = useNav();
  // The sidebar's name for it is too long for a tab.
  const label = tab === 'Attention' ? t('attentionShort') : t(`tab.${tab}`);
  return (
    <TabButton
      icon={tabIcons[tab]}
      label={label}
      count={useCount()}
      selected={selected}
      onPress={() => nav.to(tab)}
    />
  );
});

export function TabBar({ tabs, current, children }: TabsProps & { children?: ReactNode }) {
  const t = useNavigationText();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" aria-label={t('sections')} style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((screen) => (
          <Tab key={screen.name} screen={screen} selected={screen.name === current} />
        ))}
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: contentWidths.column, alignSelf: 'center' },
}));
