/** A number as people type it: "42.5", "42,5" or " 42.5 ". Null for anything else, blank included. */
export function readNumber(text: string): number | null {
  const plain = text.trim().replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

/** Seconds from "45" (minutes), "45:30" or "1:05:00". Null for anything else. */
export function readDuration(text: string): number | null {
  const clock = /^(?:(\d+):([0-5]?\d)|(\d+)):([0-5]\d)$/.exec(text.trim());
  if (clock) {
    const [, hours = 0, minutesPastHour, minutes = minutesPastHour, seconds] = clock;
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  }
  const minutes = readNumber(text);
  return minutes === null || minutes < 0 ? null : Math.round(minutes * 60);
}
