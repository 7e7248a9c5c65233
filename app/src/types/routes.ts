/** A booking's choices so far. Services are joined by hyphens, and `every` counts weeks. */
export type BookingParams = {
  yardId: string;
  services: string;
  booking?: string;
  date?: string;
  every?: string;
  weekday?: string;
};

/** Every screen and its parameters. They are strings, because each screen has a URL. */
export type Routes = {
  // Signed out
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  EmailCode: { email?: string; reason?: 'forgot' } | undefined;

  // Booking, yards, cards, orders and plans
  Book: undefined;
  BookYard: { yardId?: string } | undefined;
  BookDate: BookingParams;
  BookReview: BookingParams;
  BookSpring: BookingParams;
  Yards: undefined;
  AddYard: undefined;
  EditYard: { id: string; focus?: 'gateNotes' };
  Cards: undefined;
  AddCard: undefined;
  OrderDetail: { id: string };
  PayOrder: { id: string };
  Tip: { id: string };
  StartPlans: undefined;
  Plans: undefined;
  PlanDetail: { id: string };
  ChangePlan: { id: string };
  Quotes: { id?: string; show?: string } | undefined;
  NewQuote: { yardId?: string; about?: string } | undefined;
  Quote: { id: string };
  AcceptQuote: { id: string };
  Orders: { id?: string; show?: string } | undefined;

  // Support and account
  Support: undefined;
  NewTicket: { orderId?: string; category?: string } | undefined;
  Ticket: { ticketId: string };
  LiveChat: undefined;
  Receipt: { id: string };
  Inbox: { ticketId?: string } | undefined;
  Account: undefined;
  EditProfile: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  // Mower
  Jobs: undefined;
  Job: { id: string };
  Route: { day?: string } | undefined;
  Earnings: { week?: string } | undefined;
  YardProfit: { target?: string } | undefined;
  Reports: { from?: string; to?: string } | undefined;

  // Dispatch
  Board: { day?: string; mower?: string } | undefined;
  Team: { id?: string } | undefined;

  // Office
  Attention: { id?: string; flag?: string } | undefined;
  Customers: { id?: string } | undefined;
  Staff: undefined;
  Books: { from?: string; to?: string } | undefined;
  Pay: { from?: string; to?: string } | undefined;
  Import: undefined;
  MoveIn: undefined;
  Pins: undefined;
  States: undefined;
  Setup: undefined;
  Prices: undefined;
  EditPrices: undefined;
  RaisePrices: undefined;
  WaitingPlans: { reason?: string } | undefined;
  ToPhone: undefined;
  Audit: { topic?: string; subjectId?: string } | undefined;
};

export type RouteName = keyof Routes;
