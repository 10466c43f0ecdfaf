import { strFromU8 } from 'fflate';
import { useRef, type ReactElement } from 'react';
import type { FileExchange } from '../../src/services/fileExchange';
import type { FileStore } from '../../src/services/fileStore';
import type { PdfPrinter, PrintJob } from '../../src/services/pdfPrinter';
import { showSystemSheet } from '../phone/showSystemSheet';
import { throwIfFailing, type SettingsStore } from '../settings';
import { createObjectUrl } from './browserFileStore';
import { HtmlPreview } from './browserViews';
import { createPickedFile } from './pickedFile';

export interface BrowserPdfPrinter extends PdfPrinter {
  getLastJob: () => PrintJob | null;
}

/** A page cannot render a PDF, so the file holds the HTML and its page rule. The share sheet prints it. */
export function createBrowserPdfPrinter(files: FileStore, settingsStore: SettingsStore): BrowserPdfPrinter {
  let lastJob: PrintJob | null = null;
  return {
    getLastJob: () => lastJob,
    async printToFile(job) {
      throwIfFailing(settingsStore, 'printer');
      const { width, height, margin } = job.page;
      const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt }`;
      await files.writeFile(job.outputPath, `${job.html}<style>${pageRule}</style>`);
      lastJob = job;
    },
  };
}

function PrintableDocument({ html }: { html: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <div className="document">
        <HtmlPreview label="Shared document" html={html} frameRef={frameRef} />
      </div>
      <button className="button primary" onClick={() => frameRef.current?.contentWindow?.print()}>
        Save as PDF
      </button>
    </>
  );
}

function downloadFile(fileName: string, bytes: Uint8Array): void {
  Object.assign(document.createElement('a'), { href: createObjectUrl(bytes), download: fileName }).click();
}

export function createBrowserFileExchange(files: FileStore): FileExchange {
  return {
    async pickFile() {
      const file = await showSystemSheet({
        title: 'Files',
        message: 'A phone shows its file picker here.',
        fileInput: { label: 'Choose a file', toChoice: (chosenFile) => chosenFile },
      });
      return file === null ? null : createPickedFile(new Uint8Array(await file.arrayBuffer()));
    },
    async shareFile(path, fileType) {
      const bytes = await files.readBytes(path);
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      const sheet = { title: 'Share', message: fileName, cancelLabel: 'Close' };
      if (fileType === 'pdf') {
        await showSystemSheet({ ...sheet, content: <PrintableDocument html={strFromU8(bytes)} /> });
      } else if (await showSystemSheet({ ...sheet, choices: [{ label: 'Download', value: true }] })) {
        downloadFile(fileName, bytes);
      }
    },
  };
}
