import { renderHook } from '@testing-library/react-native';
import { serverClock } from '../../services/serverClock';
import { useFormats } from './useFormats';

jest.mock('./useLanguage', () => ({ useLanguage: () => ({ language: 'en' }) }));

afterEach(() => jest.restoreAllMocks());

test("a date names its year once that year is over, by the server's clock and the yard's zone", async () => {
  jest.spyOn(serverClock, 'nowMs').mockReturnValue(Date.parse('2031-01-08T18:00:00Z'));
  const { day, dayOf, range, instant } = (await renderHook(useFormats)).result.current;

  expect(['2030-12-31', '2031-01-01'].map((each) => day(each))).toEqual(['Dec 31, 2030', 'Wed, Jan 1']);
  expect(day('2030-12-31', 'long')).toBe('Tuesday, December 31, 2030');
  expect(day('2030-12-31', 'weekday')).toBe('Tuesday');
  expect(dayOf('2031-01-01T05:30:00Z', 'America/Chicago')).toBe('Dec 31, 2030');
  expect(range('2030-12-30', '2031-01-05')).toBe('Dec 30, 2030 – Jan 5, 2031');
  expect(range('2031-01-06', '2031-01-12')).toBe('Jan 6 – Jan 12');
  expect(instant('2031-01-01T05:30:00Z', 'America/Chicago')).toMatch(/^Dec 31, 2030, 11:30\sPM$/);
  expect(instant('2031-01-01T05:30:00Z', 'America/New_York')).toMatch(/^Wed, Jan 1, 12:30\sAM$/);
});
