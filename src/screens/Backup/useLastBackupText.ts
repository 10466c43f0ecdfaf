import { useDateFormatter } from '../../components/useDateFormatter';
import { toCalendarDate } from '../../domain/time/instant';
import { useSettings } from '../../queries/useSettings';

export function useLastBackupText(): string {
  const { lastBackupAt } = useSettings();
  const { formatDate } = useDateFormatter();
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup: ${formatDate(toCalendarDate(lastBackupAt), 'withYear')}`;
}
