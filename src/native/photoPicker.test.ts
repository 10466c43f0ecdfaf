import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { File, resetFileSystem, storedFiles } from '../../test/fakes/expoFileSystem';
import { photoPicker } from './photoPicker';

jest.mock('expo-file-system', () => require('../../test/fakes/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const ORIGINAL_URI = 'file:///cache/ImagePicker/original.heic';
const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';

let image;
let context;

async function pickOriginal() {
  storedFiles.set(ORIGINAL_URI, Buffer.from('original'));
  return { canceled: false, assets: [{ uri: ORIGINAL_URI }] };
}

async function saveEncodedImage() {
  storedFiles.set(ENCODED_URI, Buffer.from('encoded'));
  return { uri: ENCODED_URI, width: 1200, height: 1600 };
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  image = { saveAsync: jest.fn(saveEncodedImage), release: jest.fn() };
  context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockImplementation(pickOriginal);
  ImagePicker.launchImageLibraryAsync.mockImplementation(pickOriginal);
});

describe('camera permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await photoPicker.getCameraPermission()).toBe(expectedPermission);
  });

  it('returns the answer to a request', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await photoPicker.requestCameraPermission()).toBe('blocked');
  });
});

describe('pickPhoto', () => {
  it.each([
    ['camera', 'launchCameraAsync'],
    ['library', 'launchImageLibraryAsync'],
  ])('opens the %s for images only', async (source, functionName) => {
    await photoPicker.pickPhoto(source, 'photos/a.jpg');

    expect(ImagePicker[functionName]).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  it('encodes a JPEG of at most 1600 pixels a side', async () => {
    const size = await photoPicker.pickPhoto('camera', 'photos/a.jpg');

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(ORIGINAL_URI, { maxWidth: 1600, maxHeight: 1600 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    expect(size).toEqual({ width: 1200, height: 1600 });
  });

  it('keeps only the encoded file', async () => {
    await photoPicker.pickPhoto('camera', 'photos/a.jpg');

    expect([...storedFiles]).toEqual([['file:///documents/photos/a.jpg', Buffer.from('encoded')]]);
  });

  it('releases the native bitmaps', async () => {
    await photoPicker.pickPhoto('camera', 'photos/a.jpg');

    expect(image.release).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('resolves with null when the user cancels', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto('camera', 'photos/a.jpg')).toBeNull();
  });

  it.each([
    ['decoding', () => context.renderAsync],
    ['encoding', () => image.saveAsync],
    ['moving', () => jest.spyOn(File.prototype, 'move')],
  ])('leaves no file when %s fails', async (_step, getOperation) => {
    getOperation().mockRejectedValueOnce(new Error('Injected failure'));

    await expect(photoPicker.pickPhoto('camera', 'photos/a.jpg')).rejects.toThrow('Injected failure');

    expect(storedFiles.size).toBe(0);
  });
});

describe('recoverPendingPhoto', () => {
  it('stores the pending photo', async () => {
    ImagePicker.getPendingResultAsync.mockImplementation(pickOriginal);

    await photoPicker.recoverPendingPhoto('photos/a.jpg');

    expect([...storedFiles.keys()]).toEqual(['file:///documents/photos/a.jpg']);
  });

  it('resolves with null when nothing is pending', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.recoverPendingPhoto('photos/a.jpg')).toBeNull();
  });

  it('rejects when the pending result is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Cannot read' });

    await expect(photoPicker.recoverPendingPhoto('photos/a.jpg')).rejects.toThrow('ERR_READ: Cannot read');
  });
});
