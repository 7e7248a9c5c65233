import type { Address } from '@lawn/domain/types/address';
import type { Geocoded } from '@lawn/domain/types/yard';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { countAttempt, type AttemptLimit } from '../rateLimits/attemptLimits.ts';
import { geocoderUnavailable } from './failures.ts';

/** The geocoder is a free public service, and we must not become an open door to it. */
const lookUps: AttemptLimit = {
  name: 'geocode',
  most: 120,
  minutes: 60,
  wording: {
    en: 'You can look up 120 addresses an hour. Place the pin by hand',
    es: 'Puedes buscar 120 direcciones por hora. Coloca el marcador a mano',
  },
};

export async function geocode(deps: Deps, caller: Caller, address: Address): Promise<Geocoded> {
  await countAttempt(deps, lookUps, caller.userId);
  try {
    return { pin: await deps.geocoder.locate(address) };
  } catch (err) {
    deps.log.warn({ err }, 'Geocoder failed');
    throw geocoderUnavailable();
  }
}
