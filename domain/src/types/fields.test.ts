import { expect, it } from 'vitest';
import { phoneSchema } from './fields.ts';

it.each(['512.555.0199', '1 512–555–0199', '\u202a+1 (512) 555\u20110199\u202c'])(
  'reads the phone %j',
  (typed) => {
    expect(phoneSchema.parse(typed)).toBe('+15125550199');
  },
);
