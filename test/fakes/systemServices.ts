import { createPickedFile } from '../../dev/standIns/pickedFile';

const PHOTO_SIZE = { width: 1200, height: 1600 };

/** What the user and the system answer. A test assigns a field before the app asks. */
export function createDefaultResponses() {
  return {
    isAuthenticationAvailable: true,
    authenticationResult: 'success',
    cameraPermission: 'undetermined',
    cameraPermissionAnswer: 'granted',
    /** The bytes of the next photo, or null to cancel. */
    photo: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    /** The bytes of a photo taken while Android had destroyed the activity. */
    pendingPhoto: null,
    /** The bytes of the next picked file, or null to cancel. */
    pickedFile: null,
    /** Strings or `RecognizedLine` objects. */
    recognizedLines: [],
    isTimeZoneStale: false,
  };
}

/** What the app asked of the system, in order. */
export function createEmptyRecord() {
  return {
    haptics: [],
    links: [],
    shares: [],
    prints: [],
    photoSources: [],
    authenticationPrompts: [],
    isSnapshotHidden: false,
    isSplashScreenHidden: false,
    reloadCount: 0,
  };
}

/** Fakes of the services that open a system dialog or engine. */
export function createFakeSystemServices({ files, recorded, responses, throwIfFailing }) {
  async function storePhoto(bytes, outputPath) {
    if (bytes === null) return null;
    await files.writeFile(outputPath, bytes);
    return PHOTO_SIZE;
  }

  return {
    authenticator: {
      isAvailable: async () => responses.isAuthenticationAvailable,
      async authenticate(prompt) {
        recorded.authenticationPrompts.push(prompt);
        return responses.isAuthenticationAvailable ? responses.authenticationResult : 'unavailable';
      },
      setSnapshotHidden: async (isHidden) => void (recorded.isSnapshotHidden = isHidden),
    },
    fileExchange: {
      pickFile: async () => (responses.pickedFile === null ? null : createPickedFile(responses.pickedFile)),
      async shareFile(path, fileType) {
        recorded.shares.push({ path, fileType, bytes: await files.readBytes(path) });
      },
    },
    pdfPrinter: {
      async printToFile(job) {
        throwIfFailing('printer');
        await files.writeFile(job.outputPath, '%PDF-1.7');
        recorded.prints.push(job);
      },
    },
    photoPicker: {
      getCameraPermission: async () => responses.cameraPermission,
      async requestCameraPermission() {
        if (responses.cameraPermission !== 'blocked') responses.cameraPermission = responses.cameraPermissionAnswer;
        return responses.cameraPermission;
      },
      async pickPhoto(source, outputPath) {
        if (source === 'camera' && responses.cameraPermission !== 'granted') {
          throw new Error(`The camera requires permission "granted", got "${responses.cameraPermission}"`);
        }
        recorded.photoSources.push(source);
        return storePhoto(responses.photo, outputPath);
      },
      recoverPendingPhoto(outputPath) {
        const bytes = responses.pendingPhoto;
        responses.pendingPhoto = null;
        return storePhoto(bytes, outputPath);
      },
    },
    textRecognizer: {
      async recognizeLines() {
        throwIfFailing('recognizer');
        return responses.recognizedLines.map((line) => (typeof line === 'string' ? { text: line, frame: null } : line));
      },
    },
  };
}
