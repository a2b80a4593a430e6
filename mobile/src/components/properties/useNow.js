import { MINUTE_MS } from '@rental-checklist/core';
import { useEffect, useState } from 'react';
import { useInFront } from '../../store/hooks';

const timeNow = () => new Date().toISOString();

/** The time, renewed as each minute begins and when the app returns to the front. */
export const useNow = () => {
  const inFront = useInFront();
  const [now, setNow] = useState(timeNow);
  useEffect(() => {
    if (!inFront) return undefined;
    const nextMinute = (Math.floor(Date.parse(now) / MINUTE_MS) + 1) * MINUTE_MS;
    // The clock may have been set back meanwhile.
    const wait = Math.min(nextMinute - Date.now(), MINUTE_MS);
    const timer = setTimeout(() => setNow(timeNow()), wait);
    return () => clearTimeout(timer);
  }, [inFront, now]);
  return now;
};
