import type { RecognizedLine } from '../domain/label/recognizedLine';

export interface TextRecognizer {
  /** Recognizes the text of a local image on the device, in reading order. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
