import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readLabel, type LabelReading, type ReadingProblem } from '../../actions/readLabel';
import { createScanPhotoStore } from '../../actions/scanPhotoStore';
import type { PhotoFile } from '../../domain/medication/photoFile';
import { listSourcePhotos, type ScanPhoto } from '../../domain/scan/scanPhoto';
import type { PhotoSource } from '../../services/photoPicker';
import { useServices } from '../../services/ServicesContext';
import { useCameraAccess } from '../photos/useCameraAccess';
import { useCameraPermission } from './useCameraPermission';

export type ScanProblem = ReadingProblem | 'photoError';

/** The progress of "Add another photo". */
export type AdditionStatus = 'idle' | 'pending' | 'failed';

type ScanState =
  | { step: 'start'; openSource: PhotoSource | null }
  | { step: 'recognizing'; photos: ScanPhoto[] }
  | { step: 'problem'; problem: ScanProblem }
  | { step: 'review'; reading: LabelReading; additionStatus: AdditionStatus };

interface LabelScan {
  state: ScanState;
  isCameraRefused: boolean;
  /** Discards the current photos and starts with a new one. `source` defaults to that of the latest photo. */
  startScan: (source?: PhotoSource) => void;
  addPhoto: (reading: LabelReading) => void;
  /** Deletes every photo except `keptPhotos`, which the caller then owns. */
  finishScan: (keptPhotos: readonly PhotoFile[]) => void;
}

function isImprovedBy(photo: ScanPhoto, { label, photos }: LabelReading): boolean {
  return !label.isCutOff || listSourcePhotos(label, photos).some(({ filePath }) => filePath === photo.filePath);
}

export function useLabelScan(personId: string): LabelScan {
  const services = useServices();
  const navigation = useNavigation();
  const cameraPermission = useCameraPermission();
  const confirmCameraAccess = useCameraAccess();
  const [store] = useState(() => createScanPhotoStore(services, personId));
  const [state, setState] = useState<ScanState>({ step: 'start', openSource: null });
  const isRunningRef = useRef(false);

  /** Ignores a second tap while `operation` runs, and shows `failureState` when it rejects. */
  function runOperation(operation: () => Promise<ScanState>, failureState: ScanState): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void operation()
      .catch(() => failureState)
      .then((nextState) => {
        isRunningRef.current = false;
        setState(nextState);
      });
  }

  async function recognizePhotos(photos: ScanPhoto[]): Promise<ScanState> {
    setState({ step: 'recognizing', photos });
    const result = await readLabel(services, [], photos);
    if (typeof result !== 'string') return { step: 'review', reading: result, additionStatus: 'idle' };
    await store.retainPhotos([]);
    return { step: 'problem', problem: result };
  }

  async function scanFirstPhoto(source: PhotoSource): Promise<ScanState> {
    setState({ step: 'start', openSource: source });
    await store.retainPhotos([]);
    const canOpen = source === 'library' || (await cameraPermission.requestAccess());
    const photo = canOpen ? await store.pickPhoto(source) : null;
    return photo === null ? { step: 'start', openSource: null } : recognizePhotos([photo]);
  }

  /** A photo that is unreadable or adds nothing is deleted, and `reading` stays. */
  async function scanFurtherPhoto(reading: LabelReading): Promise<ScanState> {
    setState({ step: 'review', reading, additionStatus: 'pending' });
    const source = store.getSource();
    const canOpen = source === 'library' || (await confirmCameraAccess());
    const photo = canOpen ? await store.pickPhoto(source) : null;
    if (photo === null) return { step: 'review', reading, additionStatus: 'idle' };
    const result = await readLabel(services, reading.photos, [photo]);
    if (typeof result !== 'string' && isImprovedBy(photo, result)) {
      return { step: 'review', reading: result, additionStatus: 'idle' };
    }
    await store.retainPhotos(reading.photos);
    return { step: 'review', reading, additionStatus: 'failed' };
  }

  const resumeScan = useEffectEvent((photos: ScanPhoto[]) => {
    if (photos.length > 0) runOperation(() => recognizePhotos(photos), { step: 'problem', problem: 'photoError' });
  });

  useEffect(() => {
    void store.restorePhotos().then((photos) => resumeScan(photos));
  }, [store]);

  // The screen also unmounts when Android destroys the activity, which the photos must survive.
  useEffect(() => navigation.addListener('beforeRemove', () => void store.close([])), [navigation, store]);

  return {
    state,
    isCameraRefused: cameraPermission.isRefused,
    startScan: (source = store.getSource()) =>
      runOperation(() => scanFirstPhoto(source), { step: 'problem', problem: 'photoError' }),
    addPhoto: (reading) =>
      runOperation(() => scanFurtherPhoto(reading), { step: 'review', reading, additionStatus: 'failed' }),
    finishScan: (keptPhotos) => void store.close(keptPhotos),
  };
}
