import { formatPhone } from '@lawn/domain/services/formats';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useNavigationText } from '../../providers/language/translations/useNavigationText';
import { useNav } from '../../providers/navigation/useNav';
import { useBrand } from '../../providers/queries/useBrand';
import { makeStyles } from '../../providers/theme/makeStyles';
import { sidebarWidth, space, touchTarget } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import type { ScreenEntry } from '../../types/screens';
import { CompanyLogo } from '../ui/CompanyLogo';
import { Icon } from '../ui/Icon';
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
  const { name, phone, logo } = useBrand();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[styles.sidebar, { width: sidebarWidth * useLayout().fontScale }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <CompanyLogo logo={logo} size={36} />
          <View style={styles.name}>
            <Text variant="strong" tone="onForest">
              {name}
            </Text>
            {phone && (
              <Text variant="caption" tone="onForest">
                {formatPhone(phone)}
              </Text>
            )}
          </View>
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
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
    padding: space.sm,
    marginBottom: space.md,
  },
  // Beside a square logo, and under a wide one.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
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
