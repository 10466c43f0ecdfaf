import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

interface CameraPermissionState {
  /** True when the system will not ask again, or the user has refused on this screen. */
  isRefused: boolean;
  /** Asks if necessary, and resolves with true when the camera may be opened. */
  requestAccess: () => Promise<boolean>;
}

/** Reads the permission again on each return to the foreground, such as from the system's settings. */
export function useCameraPermission(): CameraPermissionState {
  const { device, photoPicker } = useServices();
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    async function readPermission(): Promise<void> {
      // An unreadable permission is requested, and its failure shown, when the user takes a photo.
      const permission = await photoPicker.getCameraPermission().catch(() => 'undetermined');
      if (permission !== 'denied') setIsRefused(permission === 'blocked');
    }
    void readPermission();
    return device.subscribeToForeground((isForeground) => {
      if (isForeground) void readPermission();
    });
  }, [device, photoPicker]);

  async function requestAccess(): Promise<boolean> {
    const isGranted = (await photoPicker.requestCameraPermission()) === 'granted';
    setIsRefused(!isGranted);
    return isGranted;
  }

  return { isRefused, requestAccess };
}
