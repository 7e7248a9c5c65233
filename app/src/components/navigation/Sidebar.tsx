import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useNavigationText } from '../../providers/language/translations/useNavigationText';
import { useNav } from '../../providers/navigation/useNav';
import { makeStyles } from '../../providers/theme/makeStyles';
import { sidebarWidth, space, touchTarget } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import type { ScreenEntry } from '../../types/screens';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { ringOnForest } from '../ui/ringOnForest';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabsProps } from './TabBar';
import { TabCount, useNoCount } from './TabCount';
import { tabIcons } from './tabIcons';

const SidebarItem = memo(function SidebarItem({
  screen: { tab, useCount = useNoCount },
  selected,
}: {
  screen: ScreenEntry;
  selected: boolean;
}) {
  const t = useNavigationText();
  const styles = useStyles();
  const nav = useNav();
  const count = useCount();
  const label = t(`tab.${tab}`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => nav.to(tab)}
      style={[styles.item, selected && styles.chosen, tab === 'Account' && styles.last]}
    >
      <Icon icon={tabIcons[tab]} tone="onForest" size={18} />
      <Text variant={selected ? 'strong' : 'body'} tone="onForest" style={styles.label}>
        {label}
      </Text>
      <TabCount count={count} />
    </Touchable>
  );
});

export function Sidebar({ tabs, current }: TabsProps) {
  const t = useNavigationText();
  const common = useCommonText();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[styles.sidebar, { width: sidebarWidth * useLayout().fontScale }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={36} />
          <Text variant="strong" tone="onForest">
            {common('appName')}
          </Text>
        </View>
        <View role="tablist" {...{ 'aria-orientation': 'vertical' }} style={styles.label}>
          {tabs.map((screen) => (
            <SidebarItem key={screen.name} screen={screen} selected={screen.name === current} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: { backgroundColor: colors.forest },
  content: { flexGrow: 1, padding: space.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.xxl,
    marginBottom: space.md,
  },
  item: {
    ...ringOnForest(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    borderRadius: 10,
  },
  chosen: { backgroundColor: colors.forestSelected },
  last: { marginTop: 'auto' },
  label: { flexGrow: 1 },
}));
