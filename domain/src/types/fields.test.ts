import { expect, it } from 'vitest';
import { formatPhone } from '../services/formats.ts';
import { phoneSchema } from './fields.ts';

it.each(['512.555.0199', '1 512–555–0199', '\u202a+1 (512) 555\u20110199\u202c'])(
  'reads the phone %j',
  (typed) => {
    expect(phoneSchema.parse(typed)).toBe('+15125550199');
  },
);

it.each(['512-555-0171 x12', '(512) 555-0171 ext. 12', '+1 512 555 0171, Ext 12', '+15125550171;ext=12'])(
  'keeps the extension of %j, and shows it in a way that reads back',
  (typed) => {
    const phone = phoneSchema.parse(typed);
    expect([phone, formatPhone(phone)]).toEqual(['+15125550171;ext=12', '(512) 555-0171 ext. 12']);
  },
);

it.each(['555-0171', '112-555-0171', '+44 20 7946 0958', '512-555-0169;512-555-0170', 'call 5125550171'])(
  'refuses the phone %j',
  (typed) => expect(phoneSchema.safeParse(typed).success).toBe(false),
);
