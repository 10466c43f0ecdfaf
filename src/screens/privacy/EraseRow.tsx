import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { eraseAllData } from '../../actions/eraseAllData';
import { useDialog } from '../../components/DialogProvider';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import { describeContents } from '../../domain/backup/describeContents';
import { getUserMessage } from '../../domain/errors';
import { useEntryCounts } from '../../queries/useEntryCounts';
import { useServices } from '../../services/ServicesContext';

export function EraseRow(): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const dialog = useDialog();
  const toast = useToast();
  const countsQuery = useEntryCounts(false);

  async function confirmErasure(): Promise<boolean> {
    const { data: counts, isError } = await countsQuery.refetch();
    const contents = isError || !counts?.people ? 'everything in the app' : describeContents(counts);
    return dialog.confirm({
      title: 'Erase all data?',
      message: `This removes ${contents}, with all reminders, reports and settings. It can’t be undone. Backups you saved elsewhere stay.`,
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
  }

  /** This row unmounts when the database is gone. The dialog and the toast belong to the app, so they still show. */
  async function erase(): Promise<void> {
    toast.hide();
    try {
      await eraseAllData(services).finally(() => queryClient.removeQueries({ type: 'inactive' }));
      toast.show({ message: 'All data was erased.' });
    } catch (error) {
      const shouldRetry = await dialog.confirm({
        title: 'Not everything was erased',
        message: getUserMessage(error, 'Your data is still on this phone.'),
        confirmLabel: 'Try again',
        cancelLabel: 'Close',
      });
      if (shouldRetry) await erase();
    }
  }

  const erasure = useMutation({
    async mutationFn() {
      if (await confirmErasure()) await erase();
    },
  });

  return (
    <ListRow
      title="Erase all data"
      titleColor="missed"
      titleWeight="semibold"
      hasChevron={false}
      onPress={() => {
        if (!erasure.isPending) erasure.mutate();
      }}
    />
  );
}
