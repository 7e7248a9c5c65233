import type { Day } from '../types/fields.ts';
import type { Service } from '../types/service.ts';

export const isOfferedOn = ({ months }: Pick<Service, 'months'>, day: Day) =>
  months.includes(Number(day.slice(5, 7)));
