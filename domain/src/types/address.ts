import { z } from 'zod';
import { optionalText, text, typedSchema } from './fields.ts';
import { problem } from './wording.ts';

// prettier-ignore
export const stateNames: Record<string, string> = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado',
  CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', HI: 'Hawaii',
  ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana',
  ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi',
  MO: 'Missouri', MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey',
  NM: 'New Mexico', NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma',
  OR: 'Oregon', PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota',
  TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington',
  WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
};

const lettersOf = (typed: string) => typed.toUpperCase().replace(/[\s.]/g, '');
const codeByName = new Map(Object.entries(stateNames).map(([code, name]) => [lettersOf(name), code]));

/** A state's code or name, however it is cased or spaced, kept as its two-letter code. */
export const regionSchema = typedSchema
  .max(40)
  .overwrite((typed) => codeByName.get(lettersOf(typed)) ?? lettersOf(typed))
  .refine(
    (code) => code in stateNames,
    problem({
      en: 'Enter a US state, like TX or Texas',
      es: 'Escribe un estado de EE. UU., como TX o Texas',
    }),
  );

/** A ZIP or a ZIP+4, kept as its five digits. */
export const postalCodeSchema = typedSchema
  .regex(
    /^\d{5}([\s-]*\d{4})?$/,
    problem({ en: 'Enter a five-digit ZIP code', es: 'Escribe un código postal de cinco dígitos' }),
  )
  .overwrite((typed) => typed.slice(0, 5));

export const addressInputSchema = z.object({
  line1: text(120),
  line2: optionalText(120),
  city: text(80),
  region: regionSchema,
  postalCode: postalCodeSchema,
});

export const addressSchema = z.object({
  line1: z.string(),
  line2: z.string().nullable(),
  city: z.string(),
  region: z.string(),
  postalCode: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Point = z.infer<typeof pointSchema>;

const tilesSchema = z.object({
  /** A template with {z}, {x} and {y}. One that starts with a slash is on this server. */
  url: z.string(),
  /** For dark mode. Without it, the app darkens the tiles itself. */
  darkUrl: z.string().optional(),
  attribution: z.string(),
  attributionUrl: z.string().optional(),
});
export type MapTiles = z.infer<typeof tilesSchema>;

/** Where the web map gets its pictures. With none, it draws pins and routes on a plain ground. */
export const mapTilesSchema = z.object({ tiles: tilesSchema.nullable() });
