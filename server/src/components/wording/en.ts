import { enPlans } from './enPlans.ts';

/** A sentence that sends its reader to the app has a `_phone` twin, which an agent says to a customer with no email. */
export const en = {
  mail: {
    greeting: 'Hi {{name}},',
    greetingUnnamed: 'Hello,',
    callUs: 'Questions? Call {{phone}}.',
    yard: 'Yard: {{street}}',
    order: 'Order {{number}}: {{services}}',
    yourMower: 'Your Mower',
  },
  open: {
    order: 'See your order',
    orders: 'See your orders',
    pay: 'Choose a card',
    plan: 'See your plan',
    ticket: 'Read and reply',
    receipt: 'Open your receipt',
    signIn: 'Sign in',
    answer: 'Say yes or no',
    job: 'Open the job',
    quote: 'See your quote',
    changeOrCancel: 'Change date or cancel',
  },
  code: {
    subject: 'Your code is {{code}}',
    intro: 'Enter this code to continue. It works once, for ten minutes.',
    ignore: "Don't share it: we will never ask you for it. If you didn't ask for a code, ignore this email.",
  },
  orderScheduled: {
    subject: 'Scheduled: done by {{serviceBy}}',
    body: "Order {{number}} is booked. We've put a hold of {{total}} on your card, and charge it only when the work is done. If the hold would run out first, we release it and place another on the evening before we come.",
    undatedSubject: 'Order {{number}} is booked, but for later than you asked',
    undated:
      "Order {{number}} is booked, but nobody can come by your date. {{when}} We've put a hold of {{total}} on your card, and charge it only when the work is done.",
  },
  paymentFailed: {
    subject: 'Card declined, choose another card',
    subject_phone: 'Your card was declined: do you have another that we can use?',
    unansweredSubject: "Your payment didn't go through, try again",
    unansweredSubject_phone: "Your payment didn't go through: shall we try again?",
    body: "We couldn't place a hold of {{total}} for order {{number}}, so it isn't booked yet. Nothing was charged.",
  },
  holdDeclined: {
    subject: 'Card declined: pay by {{payBy}} to keep your visit',
    body: "We couldn't place a hold of {{total}} on your {{card}} for order {{number}}. Pay with any card by {{payBy}} to keep your place. Nothing is charged until the work is done.",
    body_phone:
      "We couldn't place a hold of {{total}} on your {{card}} for order {{number}}. Do you have another card? We need one by {{payBy}} to keep your place.",
    tooLateSubject: "Card declined: we can't come until it's paid",
    tooLate:
      "We couldn't place a hold of {{total}} on your {{card}}, so order {{number}} has no day. Pay with any card and we'll find it one. Nothing is charged until the work is done.",
    tooLate_phone:
      "We couldn't place a hold of {{total}} on your {{card}}, so order {{number}} has no day. Do you have another card? Then we'll find it one.",
    card: '{{brand}} ending in {{last4}}',
    planWaits: 'Your plan is paused until then.',
  },
  orderDateChanged: {
    subject: 'New date: done by {{serviceBy}}',
    body: 'Order {{number}} will now be done by {{serviceBy}}.',
    undatedSubject: 'Order {{number}} has a new date, which we may not keep',
    undated: "We've changed the date of order {{number}}, but can't promise it. {{when}}",
  },
  dayAnnounced: {
    subject: "We're coming on {{day}}",
    body: 'Please leave the gate unlocked, keep pets inside and clear anything lying on the lawn.',
  },
  visitLate: {
    subject: "We can't come by {{serviceBy}}",
    body: "We're sorry: nobody can do order {{number}} by {{serviceBy}}. {{when}} You can change the date, or cancel at no charge.",
    body_phone:
      "We're sorry: nobody can do order {{number}} by {{serviceBy}}. {{when}} Would you like to wait, change the date, or cancel at no charge?",
  },
  undated: {
    day: 'The first day that we can come is {{day}}.',
    noDay: 'We have no day for it yet, and will tell you as soon as we do.',
    seeOrder: 'Your notifications are off, so look in your order for its new day, which may change again.',
    awaitsCard: "We'll give it a day once a card has been accepted.",
  },
  dayMissed: {
    subject: 'We missed you on {{day}}',
    body: "We're sorry that we didn't get to order {{number}}. We'll come as soon as we can. You can also change the date, or cancel at no charge.",
    body_phone:
      "We're sorry that we didn't get to order {{number}}. We'll come as soon as we can. Would you rather change the date, or cancel at no charge?",
  },
  onMyWay: {
    subject: '{{mower}} is on the way',
    minutes: '{{mower}} is about {{minutes}} minutes away.',
    body: 'Please unlock the gate and bring pets inside.',
  },
  orderStarted: {
    subject: '{{mower}} has started on your yard',
    body: "Order {{number}} is in progress. We'll tell you when it's done.",
  },
  weatherDelay: {
    subject: 'Rescheduled for weather: done by {{serviceBy}}',
    body: "The weather kept us from order {{number}}. We'll come as soon as we can, and by {{serviceBy}}. Nothing was charged.",
    undatedSubject: 'Rescheduled for weather',
    undated: 'The weather kept us from order {{number}}. {{when}} Nothing was charged.',
  },
  noAccess: {
    subject: "Rescheduled: we couldn't get into your yard",
    locked_gate: 'The gate was locked. Please unlock it, or add the code to your gate notes.',
    locked_gate_phone: 'The gate was locked. Can you leave it unlocked, or give us the code?',
    loose_dog: 'A dog was loose. Please keep it inside for our next visit.',
    other: 'Please open your order to see what stopped us.',
    other_phone: 'Something stopped our Mower from getting in.',
    body: "{{cause}} We'll be back by {{serviceBy}}. Nothing was charged.",
    undatedSubject: "Rescheduled: we couldn't get into your yard",
    undated: '{{cause}} {{when}} Nothing was charged.',
  },
  priceAsked: {
    subject: 'Is {{proposed}} OK for your yard?',
    overgrown: 'Your grass is overgrown',
    larger_lawn: 'Your lawn is larger than the size that was booked',
    body: '{{finding}}, so order {{number}} would cost {{proposed}} in place of {{total}}. Unless you say yes, you pay no more than {{total}}.',
  },
  priceAgreed: {
    subject: 'Order {{number}} is now {{total}}',
    body: "Thank you for your yes. We've put a hold of {{total}} on your card, and release any earlier one. You are charged only when the work is done.",
  },
  priceNotHeld: {
    subject: 'Order {{number}} stays at {{total}}',
    body: "We couldn't place a hold of {{proposed}} on your card, so the job stays as you booked it.",
  },
  priceAnswered: {
    yesSubject: 'Order {{number}}: the customer said yes',
    yes: 'Go ahead with the extra work. The job is now {{total}}.',
    noSubject: 'Order {{number}} stays as booked',
    no: 'The price stays at {{total}}. Do the job as booked, or leave it for the office.',
  },
  leftForOffice: {
    subject: 'Rescheduled: your yard needs more work than was booked',
    body: "Our office will be in touch about order {{number}}. We'll be back by {{serviceBy}}. Nothing was charged.",
    undatedSubject: 'Rescheduled: your yard needs more work than was booked',
    undated: 'Our office will be in touch about order {{number}}. {{when}} Nothing was charged.',
  },
  redoBooked: {
    subject: 'Scheduled: a free return visit, done by {{serviceBy}}',
    body: "We're coming back to put it right. Order {{number}} costs you nothing, and your card is not used.",
    undatedSubject: 'Order {{number}} is booked: a free return visit',
    undated: "We're coming back to put it right, at no charge. {{when}}",
    cancelled: 'It was a free return visit, so your card was never used.',
  },
  quoteOffered: {
    subject: 'Your quote: {{price}}',
    plusTax: '{{amount}} plus tax',
    body: 'We can do this for {{price}}: “{{description}}”. Open your quote to pick a date, or to say no. It is good through {{goodThrough}}.',
    body_phone:
      'We can do this for {{price}}: “{{description}}”. Shall we book it? Quote {{number}} is good through {{goodThrough}}.',
  },
  quoteReminder: {
    subject: 'Your quote ends soon',
    body: 'Our quote of {{price}} for “{{description}}” is good through {{goodThrough}}. Open it to pick a date, or to say no.',
    body_phone:
      'Our quote of {{price}} for “{{description}}” is good through {{goodThrough}}. Shall we book it?',
  },
  quoteWithdrawn: {
    subject: "We can't offer the work in quote {{number}}",
    body: "We're sorry. Nothing was booked, and nothing was charged.",
  },
  orderCancelled: {
    subject: 'Order {{number}} is cancelled',
    body: "You won't be charged. A hold on your card can take a few days to leave your statement.",
  },
  visitTooNear: {
    subject: 'Order {{number}} is cancelled',
    body: "Another visit of your plan now falls within three days of this one, so you don't need both. You won't be charged for it, and your plan goes on.",
  },
  orderCompleted: {
    subject: 'Your yard is done',
    body: '{{mower}} completed order {{number}}. Take a look, and tell us how it went.',
    body_phone: '{{mower}} completed order {{number}}. Are you happy with it?',
    partlyDone:
      "{{mower}} completed order {{number}} but couldn't do: {{undone}}. You pay only for what was done.",
    nothingDoneSubject: "We couldn't do your yard",
    nothingDone: "{{mower}} couldn't do any of order {{number}}, so you won't be charged.",
  },
  paymentDue: {
    subject: 'Payment due: {{amount}}',
    body: 'Order {{number}} is done, but your card was declined. Please pay with any card before you book again.',
    body_phone:
      'Order {{number}} is done, but your card was declined. Do you have another that we can charge?',
  },
  refundIssued: {
    subject: "We've refunded {{amount}}",
    body: 'The refund for order {{number}} goes back to your card. It can take a few days to show.',
  },
  dailySummary: {
    subject: "Today's summary of your yards",
    body: 'Here is what was done and what is coming. Receipts are with your orders. Anything that needs your answer comes in its own email, at once.',
    yard: '{{street}}, order {{number}}',
    order: 'Order {{number}}',
  },
  rainOut: {
    subject: 'Rescheduled for weather: {{day}} is rained out',
    body: "We'll come as soon as we can. Nothing was charged.",
    order: 'Order {{number}} will be done by {{serviceBy}}.',
    undated: 'Order {{number}} has to wait. {{when}}',
    note: 'From our office: “{{note}}”',
  },
  ...enPlans,
  ticketReply: {
    subject: 'We replied to your message',
    about: 'About: {{subject}}',
    body: '{{agent}} from our team has answered.',
  },
  emailChanged: {
    subject: 'The email on your account was changed',
    body: 'Your {{company}} account now has another email, and we will no longer write to this one. If you did not ask for that, contact us at once.',
  },
  cardsNotSaving: {
    subject: "Customers' cards are not being saved",
    body: "Braintree could not try the last three cards. The card network is down, or the Braintree account is set up wrongly. Ask Braintree's support; the server's log has the code.",
  },
  invitation: {
    subject: "You're invited to {{company}}",
    homeowner: 'Your account is ready. Book lawn care, follow each visit and pay from your phone.',
    mower: 'Your Mower account is ready, with your jobs and each day’s route.',
    agent: 'Your office account is ready.',
    how: "Sign in with this email address. We'll send you a code, and then you choose a password.",
  },
  receipt: {
    subject: 'Your receipt for order {{number}}',
    body: 'You paid {{paid}}. Thank you.',
    title: 'Receipt',
    heading: 'Order {{number}}, completed {{day}}',
    notDone: 'Not done, no charge',
    notTaxed: 'not taxed',
    subtotal: 'Subtotal',
    tax: 'Tax ({{rate}}%)',
    total: 'Total',
    charged: 'Charged to {{brand}} ending in {{last4}}',
    tip: 'Tip, to {{brand}} ending in {{last4}}',
    refund: 'Refunded {{day}}',
    refundPending: 'Refund on its way',
    chargePending: 'Charge on its way',
    writtenOff: 'Waived',
    due: 'Payment due',
    paid: 'You paid',
  },
  deletionPage: {
    title: 'Delete your account',
    intro: 'You can delete your {{company}} account here, without the app, or in the app under Account.',
    erasedHeading: 'What is erased',
    erased:
      'Your name, email, phone, addresses, gate notes, messages, photos, plans, saved cards and devices. This happens at once and cannot be undone.',
    keptHeading: 'What is kept',
    kept: "Each order's dates, amounts, tax and state, for our accounts. None of it names you.",
    blocked: "An account with an open order can't be deleted until that order is finished or cancelled.",
    signIn: "You'll be asked to sign in first, with your password or an emailed code.",
    action: 'Continue to deletion',
    otherLanguage: 'Español',
  },
};
