import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Inbox from 'lucide-react-native/icons/inbox';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { TabName } from '../../types/screens';
import type { IconSource } from '../ui/Icon';

/** Also the order that tabs show in. */
export const tabIcons: Record<TabName, IconSource> = {
  Welcome: Sprout,
  Book: Sprout,
  Jobs: ClipboardList,
  Route,
  Earnings: Wallet,
  Inbox,
  Attention: Flag,
  Board: MapIcon,
  Orders: CalendarCheck,
  Customers: Users,
  WaitingPlans: Repeat,
  ToPhone: Phone,
  Team: HardHat,
  Prices: Tag,
  Reports: ChartColumn,
  Audit: ScrollText,
  Support: MessageCircle,
  Account: CircleUser,
};
