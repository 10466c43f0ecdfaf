import type { PhotoPath } from '../domain/medication/photo';

export type PhotoSource = 'camera' | 'library';

/** `blocked` means that the system will not ask again, so only its settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ImageSize {
  width: number;
  height: number;
}

/** Each photo is stored as an upright JPEG of at most `MAX_PHOTO_DIMENSION` pixels a side, without metadata. */
export interface PhotoPicker {
  getCameraPermission: () => Promise<CameraPermission>;
  requestCameraPermission: () => Promise<CameraPermission>;
  /** Resolves with null, and writes nothing, when the user cancels. */
  pickPhoto: (source: PhotoSource, outputPath: PhotoPath) => Promise<ImageSize | null>;
  /** Stores the photo that was taken while Android had destroyed the activity, or resolves with null. */
  recoverPendingPhoto: (outputPath: PhotoPath) => Promise<ImageSize | null>;
}
