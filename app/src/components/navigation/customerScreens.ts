import type { ScreenEntry } from '../../types/screens';
import { DateScreen } from '../booking/DateScreen';
import { ReviewScreen } from '../booking/ReviewScreen';
import { SpringReviewScreen } from '../booking/SpringReviewScreen';
import { AddCardScreen } from '../cards/AddCardScreen';
import { CardsScreen } from '../cards/CardsScreen';
import { PayOrderScreen } from '../orders/PayOrderScreen';
import { ChangePlanScreen } from '../plans/ChangePlanScreen';
import { PlanDetailScreen } from '../plans/PlanDetailScreen';
import { PlansScreen } from '../plans/PlansScreen';
import { AcceptQuoteScreen } from '../quotes/AcceptQuoteScreen';
import { NewQuoteScreen } from '../quotes/NewQuoteScreen';
import { AddYardScreen } from '../yards/AddYardScreen';
import { EditYardScreen } from '../yards/EditYardScreen';
import { YardsScreen } from '../yards/YardsScreen';
import { BookScreen } from '../booking/BookScreen';

/** The screens that a homeowner uses for themselves, and an agent for a customer on the phone. */
export const ownScreens: ScreenEntry[] = [
  { name: 'BookDate', path: 'book/:yardId/:services/date', tab: 'Book', component: DateScreen },
  { name: 'BookReview', path: 'book/:yardId/:services/review', tab: 'Book', component: ReviewScreen },
  { name: 'BookSpring', path: 'book/:yardId/:services/spring', tab: 'Book', component: SpringReviewScreen },
  { name: 'Yards', path: 'yards', tab: 'Account', component: YardsScreen },
  { name: 'AddYard', path: 'yards/new', tab: 'Book', component: AddYardScreen },
  { name: 'EditYard', path: 'yards/:id', tab: 'Account', component: EditYardScreen },
  { name: 'Cards', path: 'cards', tab: 'Account', component: CardsScreen },
  { name: 'AddCard', path: 'cards/new', tab: 'Account', component: AddCardScreen },
  { name: 'PayOrder', path: 'orders/:id/pay', tab: 'Orders', component: PayOrderScreen },
  { name: 'NewQuote', path: 'quotes/new', tab: 'Orders', component: NewQuoteScreen },
  { name: 'AcceptQuote', path: 'quotes/:id/accept', tab: 'Orders', component: AcceptQuoteScreen },
  { name: 'Plans', path: 'plans', tab: 'Orders', component: PlansScreen },
  { name: 'PlanDetail', path: 'plans/:id', tab: 'Orders', component: PlanDetailScreen },
  { name: 'ChangePlan', path: 'plans/:id/change', tab: 'Orders', component: ChangePlanScreen },
];

const bookYard: ScreenEntry = { name: 'BookYard', path: 'book', tab: 'Book', component: BookScreen };

/** The same screens as an agent reaches them: beneath a customer, and with no Book tab to start from. */
export const customerScreens = [bookYard, ...ownScreens].map((screen): ScreenEntry => ({
  ...screen,
  path: `customers/:customerId/${screen.path}`,
  tab: 'Customers',
}));
