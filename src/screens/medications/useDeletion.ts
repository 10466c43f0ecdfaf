import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteMedication } from '../../actions/medicationActions';
import { deletePerson } from '../../actions/personActions';
import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { getUserMessage } from '../../domain/errors';
import { describeDeletion } from '../../domain/overview/describeDeletion';
import { useDeletionCounter } from '../../queries/useDeletionCounter';
import { useServices } from '../../services/ServicesContext';

type DeletionRequest = { name: string } & ({ personId: string } | { medicationId: string });

/** States what would be removed, and deletes after a confirmation. The result is false when the user cancels. */
export function useDeletion(onDeleted: () => void): UseMutationResult<boolean, Error, DeletionRequest> {
  const services = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const countDeletion = useDeletionCounter();
  return useMutation({
    async mutationFn({ name, ...target }: DeletionRequest) {
      const message = describeDeletion(await countDeletion(target));
      const question = { title: `Delete ${name}?`, message, confirmLabel: 'Delete', isDestructive: true };
      if (!(await dialog.confirm(question))) return false;
      if ('personId' in target) await deletePerson(services, target.personId);
      else await deleteMedication(services, target.medicationId);
      return true;
    },
    onSuccess(isDeleted, { name }) {
      if (!isDeleted) return;
      onDeleted();
      toast.show({ message: `${name} deleted` });
    },
    onError(error, { name }) {
      const message = getUserMessage(error, 'Nothing was changed. Please try again.');
      void dialog.inform({ title: `${name} couldn’t be deleted`, message });
    },
  });
}
