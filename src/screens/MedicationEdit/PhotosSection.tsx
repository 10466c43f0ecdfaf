import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { deleteUnsavedPhotos } from '../../actions/medicationDraft';
import { deletePhotoFiles } from '../../actions/photoFiles';
import { useDialog } from '../../components/DialogProvider';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { EditorValues } from '../../domain/editor/editorValues';
import { MAX_PHOTO_COUNT, PHOTO_KINDS, type PhotoKind } from '../../domain/medication/photo';
import type { PhotoFile } from '../../domain/medication/photoFile';
import type { PhotoSource } from '../../services/photoPicker';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SHADOWS } from '../../theme/layout';
import { AddPhotoTile } from '../photos/AddPhotoTile';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useCameraAccess } from '../photos/useCameraAccess';
import type { DraftAutosave } from './useDraftAutosave';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo' },
  { value: 'library', label: 'Choose from library' },
] as const;

export function PhotosSection({ draft }: { draft: DraftAutosave }): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const dialog = useDialog();
  const requestCameraAccess = useCameraAccess();
  const { getValues, setValue } = useFormContext<EditorValues>();
  const [photos, pendingPhoto] = useWatch<EditorValues, ['photos', 'pendingPhoto']>({
    name: ['photos', 'pendingPhoto'],
  });

  async function pickPhoto(source: PhotoSource, photo: PhotoFile): Promise<boolean> {
    if (source === 'camera' && !(await requestCameraAccess())) return false;
    setValue('pendingPhoto', photo);
    // Android can destroy the activity while the picker is open.
    await draft.write();
    return (await services.photoPicker.pickPhoto(source, photo.filePath)) !== null;
  }

  async function addPhoto(kind: PhotoKind): Promise<void> {
    const source = await dialog.choose({ title: `Add a ${kind} photo`, options: SOURCE_OPTIONS });
    if (source === null) return;
    const photo: PhotoFile = { filePath: `photos/${services.device.createId()}.jpg`, kind };
    const isPicked = await pickPhoto(source, photo).catch(() => {
      void dialog.inform({ title: 'The photo wasn’t added', message: 'Everything else is still here. Try again.' });
      return false;
    });
    setValue('pendingPhoto', null);
    if (isPicked && draft.isOpen()) setValue('photos', [...getValues('photos'), photo], { shouldDirty: true });
    else await deletePhotoFiles(services.files, [photo]);
    await draft.write();
  }

  async function removePhoto(photo: PhotoFile): Promise<void> {
    const remainingPhotos = getValues('photos').filter(({ filePath }) => filePath !== photo.filePath);
    setValue('photos', remainingPhotos, { shouldDirty: true });
    // A saved photo keeps its file until Save. A file that cannot be deleted now goes as an orphan at the next start.
    await Promise.allSettled([deleteUnsavedPhotos(services, [photo])]);
  }

  function renderRemoveButton(photo: PhotoFile, label: string): ReactElement {
    return (
      <Touchable
        aria-label={`Remove ${label.toLowerCase()}`}
        onPress={() => void removePhoto(photo)}
        style={styles.remove}
      >
        <View style={styles.removeCircle}>
          <Icon icon={X} color="text" size={15} strokeWidth={2.8} />
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SectionHeader
        title="Photos"
        trailing={<Text variant="secondary">{`${photos.length} of ${MAX_PHOTO_COUNT}`}</Text>}
      />
      <PhotoStrip photos={photos} renderOverlay={renderRemoveButton}>
        {photos.length < MAX_PHOTO_COUNT &&
          PHOTO_KINDS.map((kind) => (
            <AddPhotoTile
              key={kind}
              label={`Add ${kind} photo`}
              isBusy={pendingPhoto?.kind === kind}
              isDisabled={pendingPhoto !== null}
              onPress={() => void addPhoto(kind)}
            />
          ))}
      </PhotoStrip>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  remove: { position: 'absolute', top: -6, right: -6, alignItems: 'center' },
  removeCircle: {
    padding: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
