import { dayStyleNames } from '@lawn/domain/services/formats';
import { useEffect } from 'react';
import { useFormats } from './useFormats';

const afterLaunchMs = 1200;

/** The first date in each style loads a part of the language's calendar. This does it before a screen has to wait. */
export function useCalendarData() {
  const formats = useFormats();
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const style of dayStyleNames) formats.day('2000-01-01', style);
      formats.instant(new Date(0));
    }, afterLaunchMs);
    return () => clearTimeout(timer);
  }, [formats]);
}
