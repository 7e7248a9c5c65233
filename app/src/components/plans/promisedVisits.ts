import type { Plan } from '@lawn/domain/types/plan';

/** While a payment that is due holds the plan up, only the visits that are already booked will come. */
export const promisedVisits = ({ visits, owingOrderId }: Plan) =>
  owingOrderId ? visits.filter(({ orderId }) => orderId) : visits;
