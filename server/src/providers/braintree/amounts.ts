/** Braintree's amounts are strings such as "40.00". */
export const toAmount = (cents: number) => (cents / 100).toFixed(2);

export const toCents = (amount: string) => Math.round(Number(amount) * 100);
