import type { Address, Point } from '@lawn/domain/types/address';

/** Resolves with null for an address that is not known, and throws when the service cannot be reached. */
export type Geocoder = { locate(address: Address): Promise<Point | null> };

/** The IANA zone at a point. */
export type TimeZones = { at(point: Point): Promise<string> };
