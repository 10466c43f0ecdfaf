import { Platform } from 'react-native';
import { textRecognizer } from './textRecognizer';

const mockRecognize = jest.fn();

jest.mock('expo-text-extractor', () => {
  if (require('react-native').Platform.OS !== 'ios') throw new Error('expo-text-extractor is not linked');
  return { extractTextFromImage: mockRecognize };
});
jest.mock('@react-native-ml-kit/text-recognition', () => {
  if (require('react-native').Platform.OS !== 'android') throw new Error('ML Kit is not linked');
  return { __esModule: true, default: { recognize: mockRecognize } };
});

function buildBlock(left, top, ...texts) {
  const lines = texts.map((text, index) => ({ text, frame: { left, top: top + 20 * index, width: 90, height: 20 } }));
  return { frame: { left, top, width: 90, height: 20 * texts.length }, lines };
}

async function recognizeTexts(...blocks) {
  mockRecognize.mockResolvedValue({ blocks });
  return (await textRecognizer.recognizeLines('file:///label.jpg')).map(({ text }) => text);
}

if (Platform.OS === 'ios') {
  it('returns the lines of Apple Vision without frames', async () => {
    mockRecognize.mockResolvedValue(['WARFARIN 5 MG']);

    expect(await textRecognizer.recognizeLines('file:///label.jpg')).toEqual([{ text: 'WARFARIN 5 MG', frame: null }]);
    expect(mockRecognize).toHaveBeenLastCalledWith('file:///label.jpg');
  });
} else {
  it('returns the lines of ML Kit with their frames', async () => {
    mockRecognize.mockResolvedValue({ blocks: [buildBlock(5, 10, 'WARFARIN 5 MG')] });

    expect(await textRecognizer.recognizeLines('file:///label.jpg')).toEqual([
      { text: 'WARFARIN 5 MG', frame: { left: 5, top: 10, width: 90, height: 20 } },
    ]);
    expect(mockRecognize).toHaveBeenLastCalledWith('file:///label.jpg');
  });

  it('orders blocks from top to bottom', async () => {
    expect(await recognizeTexts(buildBlock(0, 50, 'QTY 30'), buildBlock(100, 0, 'RX 123'))).toEqual([
      'RX 123',
      'QTY 30',
    ]);
  });

  it('orders the blocks of a tilted row from left to right', async () => {
    expect(await recognizeTexts(buildBlock(100, 0, '5 MG'), buildBlock(0, 4, 'WARFARIN'))).toEqual([
      'WARFARIN',
      '5 MG',
    ]);
  });

  it('keeps a paragraph together beside another column', async () => {
    const blocks = [buildBlock(0, 0, 'TAKE 1 TABLET', 'BY MOUTH', 'DAILY'), buildBlock(100, 20, 'QTY 30')];

    expect(await recognizeTexts(...blocks)).toEqual(['TAKE 1 TABLET', 'BY MOUTH', 'DAILY', 'QTY 30']);
  });
}
