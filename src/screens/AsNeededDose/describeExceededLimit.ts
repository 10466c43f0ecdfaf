import type { ExceededLimit } from '../../domain/dose/asNeeded';
import { formatCount, formatDuration } from '../../domain/text/phrases';

export function describeExceededLimit(limit: ExceededLimit): string {
  if (limit.kind === 'maxDoses') {
    return `This makes ${formatCount(limit.doseCount, 'dose')} in 24 hours. The limit you entered is ${limit.maxDoseCount}.`;
  }
  const [interval, minInterval] = [formatDuration(limit.intervalMinutes), formatDuration(limit.minIntervalMinutes)];
  return `This is ${interval} from another dose. The time you entered between doses is ${minInterval}.`;
}
