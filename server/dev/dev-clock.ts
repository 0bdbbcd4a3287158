import type { Clock } from '../src/infrastructure/clock.js';

export type DevClock = Clock & { setTime: (time: Date) => void };

/** A clock that can be moved and keeps running from there. */
export function createDevClock(): DevClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
