import type { FilePath } from './fileStore';

export interface PrintJob {
  html: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
  outputPath: FilePath;
}

export interface PdfPrinter {
  /** Renders `html` to a PDF file. The printer applies the margins, so `html` must have no `@page` margin. */
  printToFile: (job: PrintJob) => Promise<void>;
}
