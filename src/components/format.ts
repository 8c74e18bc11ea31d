/** `formatCount(1200, 'page')` is "1,200 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** "8 min" or "7 h 10 min". A duration above zero shows as at least one minute. */
export function formatMinutes(minutes: number): string {
  const minuteCount = minutes > 0 ? Math.max(1, Math.round(minutes)) : 0;
  const hourCount = Math.floor(minuteCount / 60);
  const remainder = minuteCount % 60;
  if (hourCount === 0) return `${remainder} min`;
  return remainder === 0 ? `${hourCount} h` : `${hourCount} h ${remainder} min`;
}

/** Rounds down, so that "100%" appears only at the end of a book. */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}
