// What Braintree's codes say of the card. Any validation error that is not named here is the fault of the merchant's
// set-up, such as 91577 or a suspended account, so that a code we have never met blames no customer.

/** Errors that the card, the amount or the transaction's status explains. Trying again would not help. */
const refusals = [
  ...['81528', '81531'], // The amount.
  ...['91517', '91518'], // The saved card's brand is not taken, or the card is gone.
  ...['91504', '91507', '91522', '95601'], // A void or a capture that the transaction does not allow.
  ...['91505', '91506', '91512', '91521'], // The same for a refund.
  ...['915200', '915201'], // The bank declined a refund.
];

export const isRefusal = (code: string) => refusals.includes(code);

export const isBrandNotTaken = (code: string) => code === '81703' || code === '91734';

const badNonces = ['91719', '91731', '91732', '91733', '91738', '93102', '93103', '93107', '93108', '93109'];

/** The nonce is used up or unknown, or (817xx) what was typed into the form is wrong. */
export const isBadCardEntry = (code: string) => badNonces.includes(code) || /^817\d\d$/.test(code);

type Attempt = { status: string; gatewayRejectionReason?: string | null };

/** For a transaction or a card's verification that never reached the card's bank. */
export const wasNotTried = ({ status, gatewayRejectionReason }: Attempt) =>
  status === 'failed' || gatewayRejectionReason === 'application_incomplete';

/** Mastercard's "do not try again" and "stop recurring payments", which overrule a soft decline. */
const finalAdvice = ['03', '21'];

type Decline = { processorResponseType?: string | null; merchantAdviceCode?: string | null };

export const forbidsRetry = ({ processorResponseType, merchantAdviceCode }: Decline) =>
  processorResponseType !== 'soft_declined' || finalAdvice.includes(merchantAdviceCode ?? '');
