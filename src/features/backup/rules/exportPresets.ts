import {
  addMonths,
  getMonth,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';

interface ExportPreset {
  label: string;
  range: DateRange;
}

/** India's financial year runs from 1 April to 31 March. */
function createFinancialYear(startYear: number): ExportPreset {
  return {
    label: `FY ${startYear}–${String(startYear + 1).slice(2)}`,
    range: { start: `${startYear}-04-01`, end: `${startYear + 1}-03-31` },
  };
}

/** The current financial year comes first. */
export function listExportPresets(today: IsoDate): ExportPreset[] {
  const month = getMonth(today);
  const startYear = Number(addMonths(month, -3).slice(0, 4));
  return [
    createFinancialYear(startYear),
    createFinancialYear(startYear - 1),
    { label: 'This month', range: getMonthRange(month) },
    { label: 'Last month', range: getMonthRange(addMonths(month, -1)) },
  ];
}
