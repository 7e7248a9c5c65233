import type { Wording } from '@lawn/domain/types/wording';
import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

export const mostYards = 50;

export const tooManyYards = () =>
  new Failure(429, 'too_many_yards', {
    en: `An account can have ${mostYards} yards at most. Delete one to add another`,
    es: `Una cuenta puede tener ${mostYards} jardines como máximo. Elimina uno para agregar otro`,
  });

export const pinOutsideUs = () =>
  badField('pin_outside_us', 'lat', {
    en: "That pin isn't in the United States. Move it onto the yard",
    es: 'Ese marcador no está en Estados Unidos. Colócalo sobre el jardín',
  });

export const zipInOtherState = (mismatch: Wording) => badField('zip_not_in_state', 'region', mismatch);

export const stateNeeded = (postalCode: string) =>
  badField('bad_input', 'region', {
    en: `We know of no state with ZIP ${postalCode}. Check it, or enter the state`,
    es: `No conocemos un estado con el código postal ${postalCode}. Revísalo o escribe el estado`,
  });

export const onlyAgentsOverrule = () =>
  new Failure(403, 'wrong_role', {
    en: "Only the office can keep a state that isn't the ZIP's. Contact support",
    es: 'Solo la oficina puede mantener un estado distinto al del código postal. Escribe a soporte',
  });

export const halfAPin = () =>
  badField('bad_input', 'lat', { en: 'A pin needs both lat and lng', es: 'Un marcador necesita lat y lng' });

export const geocoderUnavailable = () =>
  new Failure(503, 'geocoder_unavailable', {
    en: "We can't look up addresses right now. Place the pin by hand",
    es: 'Ahora no podemos buscar direcciones. Coloca el marcador a mano',
  });
