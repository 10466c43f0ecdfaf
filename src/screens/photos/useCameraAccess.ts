import { useDialog } from '../../components/DialogProvider';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that resolves with true when the camera may be opened, and otherwise explains why not. */
export function useCameraAccess(): () => Promise<boolean> {
  const { device, photoPicker } = useServices();
  const dialog = useDialog();
  return async () => {
    const permission = await photoPicker.getCameraPermission();
    if (permission === 'granted') return true;
    if (permission !== 'blocked' && (await photoPicker.requestCameraPermission()) === 'granted') return true;
    const shouldOpenSettings = await dialog.confirm({
      title: 'The camera is off for this app',
      message:
        'To take a photo, allow the camera in your phone’s settings. You can still choose one from your library.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await device.openAppSettings();
    return false;
  };
}
