import type { Clock } from './services';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
