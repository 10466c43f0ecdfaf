import { readReportSource } from '../../database/readReportSource';
import { renderDoseCsv } from '../../domain/report/doseCsv';
import { renderReportHtml } from '../../domain/report/html/renderReportHtml';
import { createReport, hasContent, NothingToReportError, type Report } from '../../domain/report/report';
import { getPage, getReportFileName } from '../../domain/report/reportFile';
import type { ReportRequest } from '../../domain/report/reportRequest';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import { toCalendarDate } from '../../domain/time/instant';
import type { FilePath } from '../../services/fileStore';
import type { CoreServices, Services } from '../../services/services';

export interface ReportDocument {
  html: string;
  outputPath: FilePath;
}

export type ReportSubject = Pick<ReportRequest, 'personId' | 'range'>;

async function readReport({ clock, database }: CoreServices, { personId, range }: ReportSubject): Promise<Report> {
  return createReport(await database.read((sql) => readReportSource(sql, personId, range)), clock.getNow());
}

function getOutputPath({ person, createdAt }: Report, extension: 'pdf' | 'csv'): FilePath {
  return `exports/${getReportFileName(person.name, toCalendarDate(createdAt), extension)}`;
}

/** Writes no file. Rejects with `NothingToReportError` when the requested sections are empty. */
export async function createReportDocument(services: CoreServices, request: ReportRequest): Promise<ReportDocument> {
  const report = await readReport(services, request);
  if (!hasContent(report, request)) throw new NothingToReportError(request.personId);
  const html = renderReportHtml(report, request, createDateFormatter(services.device.getLocale()));
  return { html, outputPath: getOutputPath(report, 'pdf') };
}

/** The file stays until the next start, because the receiving app can read it after the share sheet has closed. */
export async function shareReportPdf(
  { device, fileExchange, pdfPrinter }: Services,
  { html, outputPath }: ReportDocument,
): Promise<void> {
  await pdfPrinter.printToFile({ html, outputPath, page: getPage(device.getLocale().regionCode) });
  await fileExchange.shareFile(outputPath, 'pdf');
}

/** Rejects with `NothingToReportError` when the range has no dose. */
export async function shareDoseCsv(services: Services, subject: ReportSubject): Promise<void> {
  const report = await readReport(services, subject);
  if (report.doses.length === 0) throw new NothingToReportError(subject.personId);
  const outputPath = getOutputPath(report, 'csv');
  await services.files.writeFile(outputPath, renderDoseCsv(report));
  await services.fileExchange.shareFile(outputPath, 'csv');
}
