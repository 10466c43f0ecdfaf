import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { PdfPrinter } from '../services/pdfPrinter';
import { moveIntoStorage } from './storedFiles';

/** iOS takes margins from an option, and Android from a CSS rule. Giving both could double them. */
function applyMargin(html: string, margin: number): FilePrintOptions {
  if (Platform.OS === 'ios') return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  // The rule is appended, because anything before the doctype would switch the page to quirks mode.
  return { html: `${html}<style>@page { margin: ${margin}pt; }</style>` };
}

export const pdfPrinter: PdfPrinter = {
  async printToFile({ html, page: { width, height, margin }, outputPath }) {
    // Without textZoom, Android applies the user's font scale to the page.
    const { uri } = await printToFileAsync({ ...applyMargin(html, margin), width, height, textZoom: 100 });
    await moveIntoStorage(uri, outputPath);
  },
};
