import { useEffect, useState } from 'react';

import { onForeground } from '@/services/lifecycle';

type DayPart = 'morning' | 'afternoon' | 'evening';

const CHECK_EVERY_MS = 10 * 60_000;

function dayPartNow(): DayPart {
  const hour = new Date().getHours();
  return hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
}

export function useDayPart(): DayPart {
  const [part, setPart] = useState(dayPartNow);
  useEffect(() => {
    const check = (): void => setPart(dayPartNow());
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stopListening = onForeground(check);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return part;
}
