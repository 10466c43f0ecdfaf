import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { File, resetFileSystem, storedFiles } from '../../test/fakes/expoFileSystem';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-file-system', () => require('../../test/fakes/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const JOB = { html: '<p>Report</p>', page: { width: 595, height: 842, margin: 40 }, outputPath: 'exports/Mom.pdf' };

beforeEach(() => {
  resetFileSystem();
  storedFiles.set('file:///cache/Print/random.pdf', Buffer.from('%PDF'));
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

it('sets the margins by option on iOS and by CSS rule on Android', async () => {
  await pdfPrinter.printToFile(JOB);

  const expectedContent = Platform.select({
    ios: { html: '<p>Report</p>', margins: { top: 40, right: 40, bottom: 40, left: 40 } },
    android: { html: '<p>Report</p><style>@page { margin: 40pt; }</style>' },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...expectedContent, width: 595, height: 842, textZoom: 100 });
});

it('moves the file over an earlier one at outputPath', async () => {
  storedFiles.set('file:///cache/exports/Mom.pdf', Buffer.from('earlier'));

  await pdfPrinter.printToFile(JOB);

  expect([...storedFiles]).toEqual([['file:///cache/exports/Mom.pdf', Buffer.from('%PDF')]]);
});

it('leaves no file when the move fails', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));

  await expect(pdfPrinter.printToFile(JOB)).rejects.toThrow('No space left');

  expect(storedFiles.size).toBe(0);
});
