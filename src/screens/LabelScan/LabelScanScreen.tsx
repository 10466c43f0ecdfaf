import Camera from 'lucide-react-native/icons/camera';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import type { MedicationPrefill } from '../../domain/medication/prefill';
import type { RootScreenProps } from '../../navigation/routes';
import { useCatalogPreload } from '../../queries/useCatalogPreload';
import { useServices } from '../../services/ServicesContext';
import { ScanError } from './ScanError';
import { ScanIntro } from './ScanIntro';
import { ScanProgress } from './ScanProgress';
import { ScanReview } from './ScanReview';
import { useLabelScan } from './useLabelScan';

export function LabelScanScreen({ navigation, route }: RootScreenProps<'LabelScan'>): ReactElement {
  const { personId } = route.params;
  const { device } = useServices();
  const { state, isCameraRefused, startScan, addPhoto, finishScan } = useLabelScan(personId);
  useCatalogPreload();

  const alternatives = {
    onChooseFromLibrary: () => startScan('library'),
    onEnterManually: () => navigation.navigate('MedicationEdit', { personId }),
  };

  /** The editor replaces this screen, because it takes over the kept photos and deletes them on a discard. */
  function openEditor(prefill: MedicationPrefill): void {
    if (!navigation.isFocused()) return;
    finishScan(prefill.photos ?? []);
    navigation.replace('MedicationEdit', { personId, prefill });
  }

  switch (state.step) {
    case 'start': {
      if (!isCameraRefused) return <ScanIntro openSource={state.openSource} onStart={startScan} />;
      const action = { label: 'Open settings', icon: Settings, onPress: () => void device.openAppSettings() };
      return <ScanError reason="cameraRefused" action={action} {...alternatives} />;
    }
    case 'recognizing':
      return <ScanProgress photos={state.photos} />;
    case 'problem': {
      const action = { label: 'Retake', icon: Camera, onPress: () => startScan('camera') };
      return <ScanError reason={state.problem} action={action} {...alternatives} />;
    }
    case 'review':
      return (
        <ScanReview
          // A further photo changes the candidates, so earlier choices no longer apply.
          key={state.reading.photos.length}
          personId={personId}
          reading={state.reading}
          additionStatus={state.additionStatus}
          onAddPhoto={() => addPhoto(state.reading)}
          onRetake={() => startScan()}
          onContinue={openEditor}
        />
      );
  }
}
