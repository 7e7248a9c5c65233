import { stateOfZip, streetKey, zipMismatch } from '@lawn/domain/services/addresses';
import { addressInputSchema, regionSchema } from '@lawn/domain/types/address';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { AddressPlace } from '@lawn/domain/types/importColumns';
import type { Wording } from '@lawn/domain/types/wording';
import type { Reading } from '../../../types/customerImport.ts';
import { addressKey } from '../addressKey.ts';
import { isYes, readBy, readZip } from './readTypedCells.ts';
import { about, oneLine, type Cell, type RowReader } from './RowReader.ts';
import { splitWholeAddress, type TypedAddress } from './wholeAddress.ts';

type Address = NonNullable<ImportRow['address']>;
type Given = { typed: TypedAddress; cell: Cell; notes: string; isBilling: boolean };

const postOfficeBox =
  /^(p\.? ?o\.? ?(box|b\b\.?)?|post office box|box|pmb|apartado( postal)?) ?#? ?\d+\w?$|\bp\.? ?o\.? ?box\b/i;

const wordings = {
  box: { en: 'A post office box has no lawn', es: 'Un apartado postal no tiene césped' },
  noStreet: { en: 'Write the street with its number', es: 'Escribe la calle con su número' },
  noCity: { en: 'It has no city', es: 'Le falta la ciudad' },
  noState: {
    en: 'We know of no state with this ZIP. Check it, or write the state',
    es: 'No conocemos un estado con este código postal. Revísalo o escribe el estado',
  },
  noYard: ({ en, es }: Wording) => ({
    en: `No yard is made of it. ${en}`,
    es: `No se crea un jardín. ${es}`,
  }),
  otherState: ({ en, es }: Wording) => ({
    en: `${en}. Correct one of them. If the ZIP crosses the state line, add this yard on the customer’s page`,
    es: `${es}. Corrige uno de los dos. Si el código cruza el límite estatal, agrega el jardín en la página del cliente`,
  }),
  none: {
    en: 'It has no address, so the customer has no yard',
    es: 'No tiene dirección, así que el cliente queda sin jardín',
  },
  billingUsed: {
    en: 'It has no service address, so the billing address is the yard',
    es: 'No tiene dirección de servicio, así que el jardín es la de facturación',
  },
};

function givenAt(reader: RowReader, place: AddressPlace): Given | undefined {
  const [street] = reader.cells(`address.${place}`);
  if (!street) return undefined;
  const part = (name: keyof TypedAddress | 'houseNumber') => oneLine(reader.text(`${name}.${place}`));
  const whole = splitWholeAddress(street.text);
  const typed = whole
    ? { ...whole, line2: whole.line2 || part('line2') }
    : {
        address: oneLine(`${part('houseNumber')} ${street.text}`).trim(),
        line2: part('line2'),
        city: part('city'),
        state: part('state'),
        zip: part('zip'),
      };
  const text = Object.values(typed).filter(Boolean).join(', ');
  return {
    typed,
    cell: { heading: street.heading, text },
    notes: reader.text(`addressNotes.${place}`),
    isBilling: place === 'billing' || isYes(reader.text(`isBilling.${place}`)),
  };
}

/** A state that is left out is the ZIP's. */
function readAddress({ address, line2, city, state, zip }: TypedAddress): Reading<Address> {
  if (postOfficeBox.test(address)) return { fix: wordings.box };
  if (!/\p{L}/u.test(address)) return { fix: wordings.noStreet };
  if (!city) return { fix: wordings.noCity };
  const typedState: Reading<string | null> = state ? readBy(regionSchema, state) : { value: null };
  if (typedState.fix) return typedState;
  const typedRegion = typedState.value;
  const postalCode = readZip(zip, typedRegion);
  if (postalCode.fix) return postalCode;
  const region = typedRegion ?? stateOfZip(postalCode.value);
  if (!region) return { fix: wordings.noState };
  const read = readBy(addressInputSchema, {
    line1: address,
    line2,
    city,
    region,
    postalCode: postalCode.value,
  });
  return read.fix ? read : { value: read.value, note: postalCode.note };
}

/** A service address that is only the billing address's street means that address. */
const completed = (given: Given, billing?: Given) =>
  billing &&
  !given.typed.zip &&
  !given.typed.city &&
  streetKey(given.typed.address) === streetKey(billing.typed.address)
    ? { ...given, typed: { ...billing.typed, line2: given.typed.line2 || billing.typed.line2 } }
    : given;

/** The row's yards. Each address comes whole from one group of columns or one cell, and one for bills is the last resort. */
export function readAddresses(reader: RowReader, places: AddressPlace[]) {
  const all = places.flatMap((place) => givenAt(reader, place) ?? []);
  const billing = all.find(({ isBilling }) => isBilling);
  const service = all.filter(({ isBilling }) => !isBilling).map((given) => completed(given, billing));
  const chosen = service.length > 0 ? service : all.slice(0, 1);
  if (chosen.length === 0) reader.remark('note', wordings.none);

  const yards = new Map<string, { address: Address; notes: string; isFirst: boolean }>();
  for (const [index, { typed, cell, notes }] of chosen.entries()) {
    const read = readAddress(typed);
    if (read.fix) {
      reader.setAside(
        { ...cell, text: notes ? `${cell.text} (${notes})` : cell.text },
        wordings.noYard(read.fix),
      );
      continue;
    }
    const mismatch = zipMismatch(read.value);
    if (mismatch && !isYes(reader.text('stateOverruled')))
      reader.remark('error', about(cell, wordings.otherState(mismatch)));
    if (read.note) reader.remark('note', about({ heading: 'zip', text: typed.zip }, read.note));
    const key = addressKey(read.value);
    if (!yards.has(key)) yards.set(key, { address: read.value, notes, isFirst: index === 0 });
  }

  const hasServiceColumns = places.includes('billing') && places.length > 1;
  if (service.length === 0 && yards.size > 0 && hasServiceColumns)
    reader.remark('note', wordings.billingUsed);
  const isAYard = ({ typed }: Given) =>
    chosen.some((yard) => streetKey(yard.typed.address) === streetKey(typed.address));
  for (const other of all) if (!isAYard(other)) reader.keep(other.cell);
  return [...yards.values()];
}
