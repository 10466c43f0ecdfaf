import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { recoverScanDraft } from '../../actions/recoverScanDraft';
import { useServices } from '../../services/ServicesContext';

/** Reopens the label scan that a restart interrupted. Mount it once, inside the navigator. */
export function ScanRecovery(): null {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    recoverScanDraft(services).then(
      (draft) => draft && navigation.navigate('LabelScan', { personId: draft.personId }),
      // The draft is still stored, so the next start tries again.
      () => undefined,
    );
  }, [navigation, services]);

  return null;
}
