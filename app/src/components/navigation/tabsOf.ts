import { isTab, type ScreenEntry } from '../../types/screens';
import { tabIcons } from './tabIcons';

const order = Object.keys(tabIcons);

export const tabsOf = (screens: ScreenEntry[]) =>
  screens.filter(isTab).sort((a, b) => order.indexOf(a.tab) - order.indexOf(b.tab));
