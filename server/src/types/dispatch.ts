import type { RainChances } from '@lawn/domain/services/serviceWindow';
import type { Point } from '@lawn/domain/types/address';

/** Throws when no fresh forecast can be had. */
export type Weather = { rainChances(point: Point): Promise<RainChances> };
