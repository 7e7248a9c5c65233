import type { Plan } from '@lawn/domain/types/plan';

/** It has its first date of the new season, and no visit of the old one is left. */
export const isResting = ({ wakesOn, visits }: Plan) =>
  wakesOn !== null && visits.every(({ orderId }) => !orderId);
