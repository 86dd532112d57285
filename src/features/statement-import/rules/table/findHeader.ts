import { maxBy, minBy, range, sortBy, uniq } from 'es-toolkit';

import { OTHER_TABLE_TITLE, TITLE_RULES, type TitleRule } from '../../data/columnTitles';
import {
  getLineText,
  hasCellOfKind,
  measureLineGap,
  measureOverlap,
  mergeSpans,
  type Cell,
  type Line,
} from '../lines/document';
import { parseSectionHeading } from '../values/sectionHeading';
import { isAmountRole, type Column } from './column';

interface Header {
  columns: Column[];
  startIndex: number;
  /** The index of the first line after the header. */
  endIndex: number;
}

/** How many lines above and below its amount title a header can extend. */
const MAX_WRAPPED_LINE_COUNT = 3;
const MAX_WRAPPED_LINE_GAP = 1.4;
const AMOUNT_TITLE_HINT =
  /amount|amt|debit|credit(?! card)|deposit|withdr|receipt|spen[dt]|out|value|\b(?:dr|inr|rs|rupees)\b/i;

function normalizeTitle(title: string): string {
  const words = title.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return words
    .replace(/([a-z])(date|amount|amt|balance|details|remarks)/g, '$1 $2')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function findTitleRule(title: string): TitleRule | undefined {
  const words = normalizeTitle(title);
  return TITLE_RULES.find((rule) => rule.pattern.test(words));
}

export function isOtherTableTitle(title: string): boolean {
  return OTHER_TABLE_TITLE.test(normalizeTitle(title));
}

/** Joins the lines of wrapped titles. Returns null when `lines` cannot be one header. */
function stackTitles(lines: readonly Line[]): Cell[] | null {
  const titles: Cell[] = [];
  for (const [index, line] of lines.entries()) {
    const lineAbove = lines[index - 1];
    if (lineAbove && measureLineGap(lineAbove, line) > MAX_WRAPPED_LINE_GAP) return null;
    for (const cell of line.cells) {
      const [above, secondAbove] = titles.filter((title) => measureOverlap(title, cell) > 0);
      if (secondAbove) return null;
      if (above)
        Object.assign(above, mergeSpans(above, cell), { text: `${above.text} ${cell.text}` });
      else titles.push({ ...cell });
    }
  }
  return sortBy(titles, ['left']);
}

function isWrappedTitleLine({ cells }: Line): boolean {
  const isHeading =
    cells.length === 1 &&
    cells.some(
      (cell) => normalizeTitle(cell.text).split(' ').length > 2 && !/date/i.test(cell.text),
    );
  return !isHeading && cells.every((cell) => !/\d/.test(cell.text));
}

function createColumns(titles: readonly Cell[]): Column[] {
  const matches = titles.map((title) => ({ title, rule: findTitleRule(title.text) }));
  return matches.map(({ title, rule }) => {
    const sameRoleMatches = matches.filter((match) => match.rule?.role === rule?.role);
    const bestTitle = minBy(sameRoleMatches, (match) => match.rule?.rank ?? 0)?.title ?? title;
    // "Description 2" continues "Description 1".
    const isContinuation =
      rule?.role === 'description' && normalizeTitle(title.text) === normalizeTitle(bestTitle.text);
    const role = rule && (title === bestTitle || isContinuation) ? rule.role : 'ignored';
    return { title: title.text, left: title.left, right: title.right, role };
  });
}

function isTransactionHeader({ columns }: Header): boolean {
  return (
    columns.some(({ role }) => isAmountRole(role)) &&
    columns.some(({ role }) => role === 'date' || role === 'description')
  );
}

/** Prefers the header with a date and the most known titles, then the one with the fewest lines. */
function scoreHeader({ columns, startIndex, endIndex }: Header): number {
  const ruleCount = uniq(columns.flatMap((column) => findTitleRule(column.title) ?? [])).length;
  const hasDate = columns.some(({ role }) => role === 'date');
  return ruleCount + Number(hasDate) + 1 / (endIndex - startIndex + 1);
}

function hasAmountTitle(line: Line): boolean {
  return (
    line.cells[0]?.kind === 'text' &&
    !hasCellOfKind(line, 'date') &&
    line.cells.some(({ text }) => AMOUNT_TITLE_HINT.test(text) && !/\d/.test(text)) &&
    parseSectionHeading(getLineText(line)) === null
  );
}

/** Finds the header of a transaction table that has an amount title in `lines[index]`. */
export function findHeader(lines: readonly Line[], index: number): Header | null {
  const line = lines[index];
  if (!line || !hasAmountTitle(line)) return null;

  const startIndexes = range(Math.max(0, index - MAX_WRAPPED_LINE_COUNT), index + 1);
  const endIndexes = range(index + 1, index + MAX_WRAPPED_LINE_COUNT + 2);
  const candidates = startIndexes.flatMap((startIndex) =>
    endIndexes.flatMap((endIndex) => {
      const headerLines = lines.slice(startIndex, endIndex);
      const canStack = headerLines.every((other) => other === line || isWrappedTitleLine(other));
      const titles = canStack ? stackTitles(headerLines) : null;
      return titles ? { columns: createColumns(titles), startIndex, endIndex } : [];
    }),
  );
  return maxBy(candidates.filter(isTransactionHeader), scoreHeader) ?? null;
}
