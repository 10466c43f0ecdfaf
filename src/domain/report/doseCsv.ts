import { unparse } from 'papaparse';
import { getTakenDateTime } from '../dose/doseRecord';
import { DOSE_STATE_LABELS } from '../dose/doseState';
import type { Report } from './report';

const COLUMN_NAMES = [
  'Person',
  'Date',
  'Time',
  'Medication',
  'Strength',
  'Quantity',
  'Unit',
  'Type',
  'Status',
  'Date taken',
  'Time taken',
  'Note',
];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's default pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

export function renderDoseCsv({ person, doses }: Report): string {
  const rows = doses.map(({ dose, outcome }) => {
    const takenDateTime = dose.record && getTakenDateTime(dose.record);
    return [
      person.name,
      dose.date,
      dose.time,
      dose.name,
      dose.strength,
      dose.quantity,
      dose.unit,
      outcome === 'asNeeded' ? 'As needed' : 'Scheduled',
      DOSE_STATE_LABELS[outcome === 'asNeeded' ? 'taken' : outcome],
      takenDateTime?.date,
      takenDateTime?.time,
      dose.record?.note,
    ];
  });
  const table = unparse({ fields: COLUMN_NAMES, data: rows }, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
