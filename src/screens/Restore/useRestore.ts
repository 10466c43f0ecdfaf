import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { inspectBackup, type InspectedBackup } from '../../actions/backup/inspectBackup';
import { restoreBackup } from '../../actions/backup/restoreBackup';
import { useToast } from '../../components/ToastProvider';
import type { PickedFile } from '../../services/fileExchange';
import { useServices } from '../../services/ServicesContext';
import { useProgress } from '../Backup/useProgress';

type RestoreState =
  | { step: 'choosing'; isPicking: boolean }
  | { step: 'checking' | 'restoring'; progress: number }
  | { step: 'rejected'; error: Error }
  | { step: 'reviewing'; backup: InspectedBackup; isBusy: boolean }
  | { step: 'failed'; backup: InspectedBackup; error: Error };

interface RestoreControls {
  state: RestoreState;
  chooseFile: () => void;
  restore: (backup: InspectedBackup) => void;
  cancel: () => void;
}

/** `onRestored` is called even when the screen has been unmounted, which a restore at first launch causes. */
export function useRestore(onRestored: (backup: InspectedBackup) => void): RestoreControls {
  const services = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();
  const { progress, track, cancel } = useProgress();
  const [file, setFile] = useState<PickedFile | null>(null);
  // A file that fails to close is released with the process.
  useEffect(() => () => void file?.close().catch(() => undefined), [file]);

  const restoration = useMutation({
    mutationFn: (backup: InspectedBackup) =>
      track((options) => restoreBackup(services, backup, options).then(() => backup)),
    onSuccess(backup) {
      if (backup === null) {
        toast.show({ message: 'Restore canceled. Nothing was changed.' });
        return;
      }
      // An Undo or a hidden screen would otherwise still refer to the replaced data.
      toast.hide();
      queryClient.removeQueries({ type: 'inactive' });
      onRestored(backup);
    },
  });
  const inspection = useMutation({
    async mutationFn() {
      restoration.reset();
      const pickedFile = await services.fileExchange.pickFile();
      setFile(pickedFile);
      return pickedFile && track((options) => inspectBackup(pickedFile, options));
    },
  });

  function getState(): RestoreState {
    if (progress !== null) return { step: restoration.isIdle ? 'checking' : 'restoring', progress };
    if (inspection.isError) return { step: 'rejected', error: inspection.error };
    if (!inspection.data) return { step: 'choosing', isPicking: inspection.isPending };
    if (restoration.isError) return { step: 'failed', backup: inspection.data, error: restoration.error };
    return { step: 'reviewing', backup: inspection.data, isBusy: restoration.isPending };
  }

  return { state: getState(), chooseFile: () => inspection.mutate(), restore: restoration.mutate, cancel };
}
