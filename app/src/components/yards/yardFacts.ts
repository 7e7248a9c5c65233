import type { Address, Point } from '@lawn/domain/types/address';
import type { Yard } from '@lawn/domain/types/yard';

export const streetOf = ({ line1, line2 }: Address) => (line2 ? `${line1}, ${line2}` : line1);

export const pinOf = ({ lat, lng }: Yard): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

export type BookableYard = Yard & { timeZone: string; rateBasisPoints: number };

export const isBookable = (yard: Yard): yard is BookableYard =>
  yard.timeZone !== null && yard.rateBasisPoints !== null;
