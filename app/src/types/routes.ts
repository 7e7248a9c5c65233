/** Every screen and its parameters. They are strings, because each screen has a URL. */
export type Routes = {
  // Signed out
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  EmailCode: { email?: string; reason?: 'forgot' } | undefined;

  // Booking, yards, cards, orders and plans
  Book: undefined;
  Orders: undefined;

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
  Reports: { from?: string; to?: string } | undefined;

  // Dispatch
  Board: undefined;
  Team: undefined;

  // Office
  Attention: undefined;
  Customers: undefined;
  Prices: undefined;
  ToPhone: undefined;
  Audit: undefined;
};

export type RouteName = keyof Routes;
