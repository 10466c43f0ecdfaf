import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  type PermissionResponse,
} from 'expo-image-picker';
import { MAX_PHOTO_DIMENSION, type PhotoPath } from '../domain/medication/photo';
import type { CameraPermission, ImageSize, PhotoPicker } from '../services/photoPicker';
import { deleteIfExists, moveIntoStorage } from './storedFiles';

const JPEG_QUALITY = 0.85;
/** Full quality, so that the photo is compressed only once, after it is resized. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Encodes the image again from its pixels, which applies its orientation and drops its metadata. */
async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_PHOTO_DIMENSION, maxHeight: MAX_PHOTO_DIMENSION });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
}

async function storePhoto({ assets }: ImagePickerResult, outputPath: PhotoPath): Promise<ImageSize | null> {
  const asset = assets?.[0];
  if (asset === undefined) return null;
  try {
    const { uri, width, height } = await encodeJpeg(asset.uri);
    await moveIntoStorage(uri, outputPath);
    return { width, height };
  } finally {
    // The picker's copy in the cache can hold the photo's location.
    deleteIfExists(new File(asset.uri));
  }
}

export const photoPicker: PhotoPicker = {
  getCameraPermission: async () => toCameraPermission(await getCameraPermissionsAsync()),
  requestCameraPermission: async () => toCameraPermission(await requestCameraPermissionsAsync()),
  async pickPhoto(source, outputPath) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return storePhoto(await launchPicker(PICKER_OPTIONS), outputPath);
  },
  async recoverPendingPhoto(outputPath) {
    const result = await getPendingResultAsync();
    if (result === null) return null;
    if ('code' in result) throw new Error(`getPendingResultAsync returned ${result.code}: ${result.message}`);
    return storePhoto(result, outputPath);
  },
};
