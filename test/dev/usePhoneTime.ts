import { useEffect, useState } from 'react';

import type { DevPhone } from './devPhone';

const TICK_INTERVAL_MS = 10_000;

/** The phone's time in India, formatted with `options`. */
export function usePhoneTime(phone: DevPhone, options: Intl.DateTimeFormatOptions): string {
  const [time, setTime] = useState(phone.getTime);
  useEffect(() => {
    const updateTime = () => setTime(phone.getTime());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribe = phone.subscribeToChanges(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [phone]);
  return new Date(time).toLocaleString('en-IN', { ...options, timeZone: 'Asia/Kolkata' });
}
