import { createWorker, OEM, type Line, type Worker } from 'tesseract.js';
import type { RecognizedLine } from '../../src/domain/label/recognizedLine';
import type { TextRecognizer } from '../../src/services/textRecognizer';
import { throwIfFailing, type SettingsStore } from '../settings';

/** Without these three paths, tesseract.js downloads its files from a CDN. */
function startWorker(): Promise<Worker> {
  const directoryUrl = `${location.origin}/dist`;
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${directoryUrl}/worker.min.js`,
    corePath: `${directoryUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: directoryUrl,
    cacheMethod: 'none',
    // The failed call also rejects. With no handler, the library throws a second, uncaught error.
    errorHandler: console.warn,
  });
}

function toRecognizedLine({ text, bbox }: Line): RecognizedLine {
  return {
    text: text.trim(),
    frame: { left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
  };
}

/** Loads the engine and the language data on first use. */
export function createTesseractRecognizer(settingsStore: SettingsStore): TextRecognizer {
  let worker: Worker | undefined;
  return {
    async recognizeLines(imageUri) {
      throwIfFailing(settingsStore, 'recognizer');
      worker ??= await startWorker();
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines.map(toRecognizedLine))
        .filter((line) => line.text !== '');
    },
  };
}
