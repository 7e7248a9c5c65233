import type { Plan } from '@lawn/domain/types/plan';

/** While a higher price waits for the customer's yes, only the visits that are already booked will come. */
export const promisedVisits = ({ visits, proposedTotalCents }: Plan) =>
  proposedTotalCents === null ? visits : visits.filter(({ orderId }) => orderId);
