export const NO_BREAK_SPACE = '\u00A0';

/** Returns "1 dose" or "3 doses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count}${NO_BREAK_SPACE}${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
  return items.length <= 2 ? items.join(' and ') : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "45 min", "2 h", "1 h 30 min" or, from 48 hours, "3 days". */
export function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) return formatCount(Math.floor(hourCount / 24), 'day');
  const hours = `${hourCount}${NO_BREAK_SPACE}h`;
  const minutes = `${minuteCount % 60}${NO_BREAK_SPACE}min`;
  if (hourCount === 0) return minutes;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minutes}`;
}
