import { END_OF_TABLE, EXAMPLE_HEADING } from '../../data/wording';
import {
  getLineText,
  hasCellOfKind,
  isRowCandidate,
  measureOverlap,
  type Line,
} from '../lines/document';
import { isMoneyRole, type Table } from './column';
import { findHeader, findTitleRule, isOtherTableTitle } from './findHeader';

/** Whether `line` holds the titles of another table whose lines could pass as rows. */
function isOtherHeader(line: Line, table: Table): boolean {
  const titles = line.cells.filter(
    ({ text }) => !/\d/.test(text) && (isOtherTableTitle(text) || findTitleRule(text)),
  );
  const moneyColumns = table.columns.filter((column) => isMoneyRole(column.role));
  const hasDates = titles.some(({ text }) => findTitleRule(text)?.role === 'date');
  return (
    titles.length > 2 &&
    (hasDates || titles.some(({ text }) => isOtherTableTitle(text))) &&
    titles.some((title) => moneyColumns.some((column) => measureOverlap(title, column) > 0))
  );
}

/**
 * Splits `lines` into transaction tables. `initialTable` receives the lines before any header.
 * A table continues on the next page only if it has a row on this one.
 */
export function findTables(lines: readonly Line[], initialTable?: Table): Table[] {
  const tables = initialTable ? [initialTable] : [];
  let openTable = initialTable;
  let lastRowPage: number | null = null;
  let examplePage: number | null = null;
  let headerEndIndex = 0;

  for (const [index, line] of lines.entries()) {
    if (index < headerEndIndex) continue;
    const header = findHeader(lines, index);
    if (header) {
      const isOtherTable = header.columns.some((column) => isOtherTableTitle(column.title));
      if (header.startIndex < index) openTable?.lines.splice(header.startIndex - index);
      headerEndIndex = header.endIndex;
      const lineAbove = lines[header.startIndex - 1];
      const caption = lineAbove && getLineText(lineAbove);
      openTable = { columns: header.columns, lines: [], hasHeader: true, caption };
      if (isOtherTable || line.page === examplePage) openTable = undefined;
      else tables.push(openTable);
      continue;
    }
    if (lastRowPage !== null && !hasCellOfKind(line, 'amount')) {
      const text = getLineText(line);
      const isFullWidth = (line.cells[0]?.left ?? 0) < (tables.at(-1)?.columns[0]?.right ?? 0);
      if (isFullWidth && EXAMPLE_HEADING.test(text)) examplePage = line.page;
      const isEnd = line.page === examplePage || END_OF_TABLE.test(text);
      if (openTable && (isEnd || isOtherHeader(line, openTable))) openTable = undefined;
    }
    const lastActivePage = Math.max(lastRowPage ?? Infinity, openTable?.lines[0]?.page ?? Infinity);
    if (line.page > lastActivePage + 1) openTable = undefined;
    openTable?.lines.push(line);
    if (openTable && line.page !== lastRowPage && isRowCandidate(line)) lastRowPage = line.page;
  }
  return tables;
}
