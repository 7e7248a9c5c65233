import { useEffect } from 'react';
import { useFormats } from './useFormats';

const afterLaunchMs = 1200;

/** The first date to be worded loads the language's calendar. This does it before a screen has to wait for it. */
export function useCalendarData() {
  const formats = useFormats();
  useEffect(() => {
    const timer = setTimeout(() => {
      formats.day('2000-01-01');
      formats.instant(new Date(0));
    }, afterLaunchMs);
    return () => clearTimeout(timer);
  }, [formats]);
}
