import { dayStyleNames, formatDay, formatInstant } from '@lawn/domain/services/formats';
import { useEffect } from 'react';
import { useLanguage } from './useLanguage';

const afterLaunchMs = 1200;

/** The first date in each style loads a part of the language's calendar. This does it before a screen has to wait. */
export function useCalendarData() {
  const { language } = useLanguage();
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const style of dayStyleNames) formatDay('2000-01-01', language, style);
      formatInstant(new Date(0), language);
    }, afterLaunchMs);
    return () => clearTimeout(timer);
  }, [language]);
}
