import Menu from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useNavigationText } from '../../providers/language/translations/useNavigationText';
import { useNav } from '../../providers/navigation/useNav';
import type { ScreenEntry } from '../../types/screens';
import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { TabBar, type TabsProps } from './TabBar';
import { TabButton } from './TabButton';
import { TabCount, useNoCount } from './TabCount';
import { tabIcons } from './tabIcons';

const tabsInBar = 3;

function MenuItem({
  screen: { tab, useCount = useNoCount },
  ...props
}: {
  screen: ScreenEntry;
  selected: boolean;
  onPress: () => void;
}) {
  const t = useNavigationText();
  const count = useCount();
  return (
    <ListItem
      icon={tabIcons[tab]}
      title={t(`tab.${tab}`)}
      trailing={count ? <TabCount count={count} /> : undefined}
      {...props}
    />
  );
}

// A role's screens never change, so their hooks are always called in the same order.
const useTotalCount = (screens: ScreenEntry[]) =>
  screens.reduce((total, screen) => total + (screen.useCount?.() ?? 0), 0);

/** The sidebar on a phone: the busiest sections as tabs, and the rest behind Menu. */
export function OfficeMenu({ tabs, current }: TabsProps) {
  const t = useNavigationText();
  const nav = useNav();
  const [isOpen, setIsOpen] = useState(false);
  const others = tabs.slice(tabsInBar);
  const count = useTotalCount(others);
  const open = ({ tab }: ScreenEntry) => {
    setIsOpen(false);
    nav.to(tab);
  };
  return (
    <>
      <TabBar tabs={tabs.slice(0, tabsInBar)} current={current}>
        <TabButton
          icon={Menu}
          label={t('menu')}
          count={count}
          selected={others.some(({ name }) => name === current)}
          onPress={() => setIsOpen(true)}
        />
      </TabBar>
      {isOpen && (
        <Dialog dismissable title={t('menu')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {others.map((screen) => (
              <MenuItem
                key={screen.name}
                screen={screen}
                selected={screen.name === current}
                onPress={() => open(screen)}
              />
            ))}
          </ListGroup>
        </Dialog>
      )}
    </>
  );
}
