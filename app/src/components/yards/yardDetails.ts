import { isOtherAddress, zipMismatch } from '@lawn/domain/services/addresses';
import { postalCodeSchema, regionSchema, type Address } from '@lawn/domain/types/address';
import { problem } from '@lawn/domain/types/wording';
import { yardInputSchema, type Yard } from '@lawn/domain/types/yard';

export type Place = Omit<Address, 'line2'>;

export const placeFields = ['line1', 'city', 'postalCode', 'region'] as const;

/** The address as it stands in the form. A state or ZIP that cannot be read yet is empty. */
export const typedPlace = ({ line1 = '', city = '', region, postalCode }: Partial<Place>): Place => ({
  line1,
  city,
  region: regionSchema.safeParse(region).data ?? '',
  postalCode: postalCodeSchema.safeParse(postalCode).data ?? '',
});

export const typedMismatch = (place: Place) =>
  place.region && place.postalCode ? zipMismatch(place) : undefined;

export const hasSavedState = (yard: Yard | undefined, place: Place) =>
  yard?.region === place.region && yard.postalCode === place.postalCode;

const staysPut = problem({
  en: "The address can't change while an order is open",
  es: 'La dirección no puede cambiar mientras haya un pedido abierto',
});

const detailsSchema = yardInputSchema.omit({ lat: true, lng: true }).extend({ region: regionSchema });

/** All but the pin, with what the server would refuse only after the pin had been placed. */
export const detailsSchemaFor = (yard: Yard | undefined, hasOpenOrder: boolean) =>
  detailsSchema.superRefine((details, context) => {
    const mismatch = !details.overruleState && !hasSavedState(yard, details) && zipMismatch(details);
    if (mismatch) context.addIssue({ code: 'custom', path: ['region'], message: problem(mismatch) });
    if (yard && hasOpenOrder && isOtherAddress(yard, details)) {
      const field = placeFields.find((name) => details[name] !== yard[name]);
      context.addIssue({ code: 'custom', path: field ? [field] : [], message: staysPut });
    }
  });
