import { MAX_PHOTO_DIMENSION } from '../../src/domain/medication/photo';
import type { FileStore } from '../../src/services/fileStore';
import type { PhotoPicker } from '../../src/services/photoPicker';
import { showSystemSheet } from '../phone/showSystemSheet';
import type { SettingsStore } from '../settings';
import { createWhiteCanvas, drawSampleLabel, SAMPLE_LABELS, type SampleLabel } from './sampleLabels';

const JPEG_QUALITY = 0.85;

/** `createImageBitmap` applies the EXIF orientation, and the canvas keeps no metadata. */
async function drawScaledPhoto(image: ImageBitmapSource): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const context = createWhiteCanvas(bitmap.width * scale, bitmap.height * scale);
  context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height);
  return context.canvas;
}

interface Dependencies {
  files: FileStore;
  settingsStore: SettingsStore;
  getPermissionAnswer: () => 'granted' | 'denied';
}

export function createBrowserPhotoPicker({ files, settingsStore, getPermissionAnswer }: Dependencies): PhotoPicker {
  const { getSettings, updateSettings } = settingsStore;
  return {
    getCameraPermission: () => Promise.resolve(getSettings().camera),
    requestCameraPermission() {
      const { camera, os } = getSettings();
      // iOS asks once, and Android twice.
      const refusal = os === 'android' && camera === 'undetermined' ? 'denied' : 'blocked';
      if (camera === 'undetermined' || camera === 'denied') {
        updateSettings({ camera: getPermissionAnswer() === 'granted' ? 'granted' : refusal });
      }
      return Promise.resolve(getSettings().camera);
    },
    async pickPhoto(source, outputPath) {
      if (source === 'camera' && getSettings().camera !== 'granted') {
        throw new Error(`The camera requires permission "granted", got "${getSettings().camera}"`);
      }
      const choice = await showSystemSheet<File | SampleLabel>({
        title: source === 'camera' ? 'Camera' : 'Photo library',
        message: 'Use an image from this computer, or a sample.',
        fileInput: { label: 'Choose an image', accept: 'image/*', toChoice: (file) => file },
        choices: SAMPLE_LABELS.map((label) => ({ label: label.name, value: label })),
      });
      if (choice === null) return null;

      const canvas = await drawScaledPhoto('lines' in choice ? drawSampleLabel(choice) : choice);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      await files.writeFile(outputPath, new Uint8Array(await jpeg.arrayBuffer()));
      return { width: canvas.width, height: canvas.height };
    },
    recoverPendingPhoto: () => Promise.resolve(null),
  };
}
