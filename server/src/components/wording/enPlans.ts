/** What a customer is told of her repeat plans. */
export const enPlans = {
  planPriceRise: {
    subject: 'Your plan needs your yes to a new price',
    body: 'A visit would go from {{total}} to {{proposed}}. Until you answer, your visits go on at {{total}}. Open your plan to agree, or to change or end it.',
    body_phone:
      'A visit would go from {{total}} to {{proposed}}. Until you answer, your visits go on at {{total}}. Do you agree to {{proposed}}?',
  },
  planPriceReminder: {
    subject: "Reminder: please answer about your plan's new price",
    body: 'We still need your yes to {{proposed}} a visit. Your visits go on at {{total}} for now. Open your plan to agree, or to change or end it.',
    body_phone:
      'We still need your yes to {{proposed}} a visit. Your visits go on at {{total}} for now. Do you agree to {{proposed}}?',
  },
  planPriceAgreed: {
    subject: 'Your plan has its new price',
    body: "We noted your yes to {{total}} a visit. Any visit that is already booked keeps its price. If that's not what you said, please tell us.",
  },
  planPaymentDue: {
    subject: 'Your plan is waiting for a payment',
    body: "We can't book your next visit while an earlier one is unpaid. Pay for it and the plan goes on.",
    body_phone:
      "We can't book your next visit while an earlier one is unpaid. Can you pay for it now, so that the plan can go on?",
  },
  planPaused: {
    subject: 'We paused your plan',
    body: 'No visits are booked and nothing is charged until you resume it.',
    until: 'No visit is due before {{day}}. Your plan then goes on by itself.',
  },
  planSignedUp: {
    subject: "You're signed up for the new season",
    body: "Your first visit is due by {{day}}, at {{total}} a visit. Nothing is held or charged until then, and we'll remind you two weeks before.",
  },
  planWaking: {
    subject: 'Your first visit of the season is coming',
    body: 'Your first visit is due by {{day}}, at {{total}} a visit.',
    rise: 'We have asked for your yes to {{proposed}}. Until you answer, you pay {{total}}.',
    card: 'Your card will have expired by then, so please choose another.',
    card_phone: 'Your card will have expired by then. Do you have another?',
    change: 'To change or stop your plan, open it. There is no fee.',
    change_phone: 'Would you like to change or stop your plan? There is no fee.',
  },
  planEnded: {
    subject: 'Your plan has ended',
    body: "Visits that hadn't started are cancelled, and there is no fee. You can book again whenever you like.",
  },
  planRestarted: {
    subject: 'Your plan has restarted',
    body: 'We can offer your plan again, so its visits go on at {{total}} each. Open your plan to see their dates, or to pause or end it.',
    body_phone:
      'We can offer your plan again, so its visits go on at {{total}} each. Is that still what you want?',
  },
  planCardDeclined: {
    subject: 'Your plan is paused: card declined',
    body: "We couldn't place a hold for your next visit. Choose another card and the plan goes on.",
    body_phone:
      "We couldn't place a hold for your next visit. Do you have another card, so that the plan can go on?",
  },
  planUnavailable: {
    subject: 'Your plan is paused',
    body: "We can't offer one of its services at that address for now. It restarts when we can. Open your plan to change it.",
    body_phone: "We can't offer one of its services at that address for now. Would you like to change it?",
  },
  confirmPlan: {
    subject: 'Confirm your {{plan}}',
    subjectSeveral: 'Confirm your {{plans}} lawn care plans',
    reminder: 'Reminder: {{subject}}',
    weekly: 'weekly {{services}}',
    everyFewWeeks: '{{services}} every {{weeks}} weeks',
    next: 'next by {{day}}',
    body: '{{company}} now books visits and takes payment online. Nothing is booked until you confirm.',
    line: 'Your {{plan}}.',
    how: "A price is for one visit, with any tax, and is charged after the work. Sign in with the code that we send you, add a card, and you're done.",
    open: 'Confirm my plan',
    openSeveral: 'Confirm my plans',
  },
};
