import type { OrderLine, ServiceCode } from '../types/price.ts';
import type { Service } from '../types/service.ts';
import type { Language, Wording } from '../types/wording.ts';
import { formatList } from './formats.ts';

export type Booked = { services: ServiceCode[]; lines: Pick<OrderLine, 'serviceCode' | 'name'>[] };

export const nameOf = ({ name, nameEs }: Pick<Service, 'name' | 'nameEs'>): Wording => ({
  en: name,
  es: nameEs ?? name,
});

const spelledOut = (code: ServiceCode): Wording => ({ en: code, es: code });

/** What a service was called when an order was booked. */
export const nameOn = ({ lines }: Pick<Booked, 'lines'>, code: ServiceCode) =>
  lines.find(({ serviceCode }) => serviceCode === code)?.name ?? spelledOut(code);

export const namesOn = (order: Booked, codes = order.services) => codes.map((code) => nameOn(order, code));

/** What a service is called today. */
export function nameIn(services: Service[], code: ServiceCode) {
  const service = services.find((each) => each.code === code);
  return service ? nameOf(service) : spelledOut(code);
}

/** A name that begins with initials, such as "NPK feed", keeps them. */
const inSentence = (name: string) => name.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());

/** "Mowing, edging and blowing". The short style, for a narrow row, is "Mowing, edging, blowing". */
export function formatServices(names: Wording[], language: Language, style: 'long' | 'short' = 'long') {
  const words = names.map((name, index) => (index === 0 ? name[language] : inSentence(name[language])));
  return style === 'short' ? words.join(', ') : formatList(words, language);
}
