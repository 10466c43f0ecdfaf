import type * as MlKit from '@react-native-ml-kit/text-recognition';
import type * as TextExtractor from 'expo-text-extractor';
import { Platform } from 'react-native';
import type { RecognizedLine } from '../domain/label/recognizedLine';
import type { TextRecognizer } from '../services/textRecognizer';

type TextBlock = MlKit.TextBlock;

const getTop = (block: TextBlock): number => block.frame?.top ?? 0;
const getLeft = (block: TextBlock): number => block.frame?.left ?? 0;

function startsOnSameRow(upperBlock: TextBlock, lowerBlock: TextBlock): boolean {
  const lineHeight = upperBlock.lines[0]?.frame?.height ?? 0;
  return getTop(lowerBlock) - getTop(upperBlock) < lineHeight / 2;
}

/** Orders whole blocks, which ML Kit returns in no stated order, so that a column never interrupts a paragraph. */
function sortInReadingOrder(blocks: TextBlock[]): TextBlock[] {
  const rows: [TextBlock, ...TextBlock[]][] = [];
  for (const block of [...blocks].sort((first, second) => getTop(first) - getTop(second))) {
    const row = rows.at(-1);
    if (row !== undefined && startsOnSameRow(row[0], block)) row.push(block);
    else rows.push([block]);
  }
  return rows.flatMap((row) => row.sort((first, second) => getLeft(first) - getLeft(second)));
}

/* eslint-disable @typescript-eslint/no-require-imports --
   Each library is linked on one system only (`expo.autolinking` in package.json), and an import would load both. */

async function recognizeWithAppleVision(imageUri: string): Promise<RecognizedLine[]> {
  const { extractTextFromImage } = require('expo-text-extractor') as typeof TextExtractor;
  // The library drops the positions, so the lines stay in the order that Apple Vision gives.
  return (await extractTextFromImage(imageUri)).map((text) => ({ text, frame: null }));
}

async function recognizeWithMlKit(imageUri: string): Promise<RecognizedLine[]> {
  const { default: mlKit } = require('@react-native-ml-kit/text-recognition') as typeof MlKit;
  const { blocks } = await mlKit.recognize(imageUri);
  return sortInReadingOrder(blocks)
    .flatMap(({ lines }) => lines)
    .map(({ text, frame }) => ({ text, frame: frame ?? null }));
}

/* eslint-enable @typescript-eslint/no-require-imports */

export const textRecognizer: TextRecognizer = {
  recognizeLines: Platform.OS === 'ios' ? recognizeWithAppleVision : recognizeWithMlKit,
};
