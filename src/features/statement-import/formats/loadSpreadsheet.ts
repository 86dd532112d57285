import type { CellObject, Range, WorkBook } from '@e965/xlsx';
import { attempt, groupBy, sumBy } from 'es-toolkit';
import type { UnzipFileInfo } from 'fflate';

import { mapInChunks, type WorkOptions } from '../../../model/progress';
import { UserError } from '../../../model/userError';
import { REFUSALS } from '../data/refusals';
import { MAX_LINE_COUNT, MAX_UNPACKED_BYTES } from '../rules/limits';
import {
  createGridLine,
  type Cell,
  type Line,
  type StatementDocument,
} from '../rules/lines/document';
import { requireSpreadsheetLibrary, requireZipLibrary } from './libraries';

interface SheetRow extends Pick<Line, 'number' | 'page'> {
  cells: CellObject[];
  mergedRanges?: Range[];
}

/** Checks the directory of a ZIP file without unpacking an entry. */
export function checkWorkbookArchive(bytes: Uint8Array): void {
  const { unzipSync } = requireZipLibrary();
  const entries: UnzipFileInfo[] = [];
  const collectEntry = (entry: UnzipFileInfo) => {
    entries.push(entry);
    return false;
  };
  const [error] = attempt(() => unzipSync(bytes, { filter: collectEntry }));
  if (error) throw new UserError(REFUSALS.damaged);
  if (sumBy(entries, (entry) => entry.originalSize) > MAX_UNPACKED_BYTES) {
    throw new UserError(REFUSALS.tooLargeUnpacked);
  }
  if (!entries.some((entry) => /^\/?xl[/\\]|^content\.xml$/i.test(entry.name))) {
    throw new UserError(REFUSALS.archive);
  }
}

function readWorkbook(content: Uint8Array | string): WorkBook {
  const { read } = requireSpreadsheetLibrary();
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      // Keeps the text of an HTML cell, which the library would read as a month-first date.
      raw: true,
      cellDates: true,
      UTC: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MAX_LINE_COUNT + 1,
    });
  } catch (error) {
    const isLocked = /password|encrypt/i.test(String(error));
    throw new UserError(isLocked ? REFUSALS.lockedWorkbook : REFUSALS.damaged, { cause: error });
  }
}

function formatCell(cell: CellObject | undefined): string {
  if (cell?.t === 'e') return '#ERROR';
  const value = cell?.v ?? '';
  if (!(value instanceof Date)) return String(value);
  // A cell that holds only a time of day has a date in 1899 or 1904.
  return value.getTime() > 0 ? value.toISOString().slice(0, 10) : '';
}

/** A merged amount may start at the left of its title, so it gets the span of its whole range. */
function widenMergedAmount(cell: Cell, mergedRanges: readonly Range[]): Cell {
  const range =
    cell.kind === 'amount' && mergedRanges.find(({ s: start }) => start.c === cell.left);
  return range ? { ...cell, right: range.e.c + 1 } : cell;
}

function createSheetLine({ cells, mergedRanges, number, page }: SheetRow): Line {
  const line = createGridLine(Array.from(cells, formatCell), number, page);
  if (!mergedRanges) return line;
  return { ...line, cells: line.cells.map((cell) => widenMergedAmount(cell, mergedRanges)) };
}

/** Reads every visible sheet of an XLS, XLSX or ODS workbook, or of an HTML or XML table. */
export async function loadSpreadsheet(
  content: Uint8Array | string,
  options: WorkOptions,
): Promise<StatementDocument> {
  const workbook = readWorkbook(content);
  const rows = workbook.SheetNames.flatMap((name, sheetIndex) => {
    if (workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden) return [];
    const sheet = workbook.Sheets[name];
    const sheetRows: (CellObject[] | undefined)[] = sheet?.['!data'] ?? [];
    const rangesByRow = groupBy(sheet?.['!merges'] ?? [], ({ s: start }) => start.r);
    return sheetRows.flatMap((cells, index) =>
      cells
        ? { cells, mergedRanges: rangesByRow[index], number: index + 1, page: sheetIndex + 1 }
        : [],
    );
  });
  const lines = await mapInChunks(rows, createSheetLine, options);
  return { format: 'spreadsheet', lines: lines.filter((line) => line.cells.length > 0) };
}
