import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

/** The start of the current local day, as a stored UTC time. It follows midnight while `isActive`. */
export function useDayStart(isActive: boolean): string {
  const [dayStart, setDayStart] = useState(() => startOfToday().toISOString());

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let midnightTimer: ReturnType<typeof setTimeout>;
    function updateDayStart() {
      setDayStart(startOfToday().toISOString());
      midnightTimer = setTimeout(updateDayStart, startOfTomorrow().getTime() - Date.now());
    }
    updateDayStart();
    return () => clearTimeout(midnightTimer);
  }, [isActive]);

  return dayStart;
}
