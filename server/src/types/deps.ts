import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './database.ts';
import type { Weather } from './dispatch.ts';
import type { JobQueue } from './jobs.ts';
import type { Messaging } from './messaging.ts';
import type { Geocoder, TimeZones } from './places.ts';
import type { Processor } from './processor.ts';
import type { Roads } from './roads.ts';
import type { Settings } from './settings.ts';

export type Clock = { now(): Date };

/** The outside world, as services receive it. */
export type Deps = Messaging & {
  settings: Settings;
  log: FastifyBaseLogger;
  clock: Clock;
  db: Db;
  jobs: JobQueue;
  processor: Processor;
  geocoder: Geocoder;
  timeZones: TimeZones;
  weather: Weather;
  /** Without it, driving is estimated from distance. */
  roads: Roads | null;
  /** Picks a Mower who gets every new order, wherever the yard is. Without it, dispatch chooses. */
  takesNewOrders?: (mower: { email: string | null }) => boolean;
};
