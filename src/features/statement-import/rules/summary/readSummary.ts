import { addDays, addMonthsToDate, type DateRange, type IsoDate } from '../../../../model/dates';
import { toPaise, type Paise } from '../../../../model/money';
import { parseTypedDate } from '../../../../model/typedDates';
import type { SummaryField } from '../../data/summaryLabels';
import type { StatedBalances } from '../rows/checkBalances';
import { parseAmount } from '../values/amountText';
import { findDates, resolveDate, type DateOrder, type DateParts } from '../values/dateText';
import { findNamedMonth, findValueText, type RawSummary } from './findRawSummary';

/** A field that the file does not state is null. */
export interface StatementSummary {
  period: DateRange | null;
  statementDate: IsoDate | null;
  dueDate: IsoDate | null;
  /** Negative when the card is in credit. */
  totalDue: Paise | null;
  minimumDue: Paise | null;
  limit: Paise | null;
  points: number | null;
  expiringPoints: { points: number; expiresOn: IsoDate }[];
}

/** Reads a figure that is positive unless it has a minus or `negativeMarker`. */
function readFigure({ values }: RawSummary, field: SummaryField, negativeMarker = 'credit') {
  const [amount] = values.flatMap(
    (value) => (value.field === field && parseAmount(value.text)) || [],
  );
  if (!amount) return null;
  const isNegative = amount.sign === '-' || amount.marker === negativeMarker;
  return isNegative ? toPaise(0 - amount.magnitude) : amount.magnitude;
}

export function readBankBalances(rawSummary: RawSummary): StatedBalances {
  return {
    opening: readFigure(rawSummary, 'opening', 'debit'),
    closing: readFigure(rawSummary, 'closing', 'debit'),
  };
}

export function readCardBalances(rawSummary: RawSummary): StatedBalances {
  const negateAmount = (owed: Paise | null) => (owed === null ? null : toPaise(0 - owed));
  return {
    opening: negateAmount(readFigure(rawSummary, 'opening')),
    closing: negateAmount(readFigure(rawSummary, 'totalDue') ?? readFigure(rawSummary, 'closing')),
  };
}

function parsePoints(text: string): number | null {
  return /^\d[\d,]{0,11}$/.test(text) ? Number(text.replaceAll(',', '')) : null;
}

function readExpiringPoints(
  { pointsValues, lineTexts }: RawSummary,
  statementDate: IsoDate | null,
  readDate: (text: string) => IsoDate | null,
): StatementSummary['expiringPoints'] {
  const tabulated = pointsValues
    .filter(({ field }) => field === 'pointsExpiring')
    .map(({ label, text }) => `${label} ${text}`);
  const phrases =
    tabulated.length > 0 ? tabulated : lineTexts.filter((text) => /points expiring/i.test(text));
  const inDays = [...phrases.join(' ').matchAll(/(\d{1,3}) days\W+([\d,]+)/gi)].map(
    ([, dayCount, points = '']) => ({
      points: parsePoints(points),
      expiresOn: statementDate && addDays(statementDate, Number(dayCount)),
    }),
  );
  const sentence = /\b([\d,]{1,12}) (?:reward )?points (?:\w+ ){0,3}expir(.{0,80})/gi;
  const onDates = [...lineTexts.join(' | ').matchAll(sentence)].map(
    ([, points = '', rest = '']) => ({
      points: parsePoints(points),
      expiresOn: readDate(rest),
    }),
  );
  return [...inDays, ...onDates].flatMap(({ points, expiresOn }) =>
    points && expiresOn ? { points, expiresOn } : [],
  );
}

/** A date that no row is after, which gives a year to the rows that have none. */
export function findLatestDate(rawSummary: RawSummary, summary: StatementSummary): IsoDate | null {
  const statedDate = summary.dueDate ?? summary.statementDate ?? summary.period?.end;
  if (statedDate) return statedDate;
  // A cycle that is named after its first month ends in the next one.
  const monthStart = parseTypedDate(`1 ${findNamedMonth(rawSummary) ?? ''}`);
  return monthStart && addMonthsToDate(monthStart, 2);
}

export function readSummary(rawSummary: RawSummary, order: DateOrder): StatementSummary {
  const resolveSummaryDate = (parts: DateParts | undefined, latestDate: IsoDate | null = null) =>
    parts ? resolveDate(parts, { order, latestDate }) : null;
  const readDate = (text: string) => resolveSummaryDate(findDates(text)[0]);
  const readPoints = (field: SummaryField) =>
    parsePoints(findValueText(rawSummary.pointsValues, field));

  const end = resolveSummaryDate(rawSummary.periodDates[1]);
  const start = resolveSummaryDate(rawSummary.periodDates[0], end);
  const minimumDue = readFigure(rawSummary, 'minimumDue');
  const closing = minimumDue === null ? null : readFigure(rawSummary, 'closing');
  const totalDue = readFigure(rawSummary, 'totalDue') ?? closing;
  const statementDate =
    readDate(findValueText(rawSummary.values, 'statementDate')) ?? (totalDue === null ? null : end);
  return {
    period: start && end && start <= end ? { start, end } : null,
    statementDate,
    dueDate: readDate(findValueText(rawSummary.values, 'dueDate')),
    totalDue,
    minimumDue,
    limit: readFigure(rawSummary, 'creditLimit'),
    points: readPoints('closing') ?? readPoints('points'),
    expiringPoints: readExpiringPoints(rawSummary, statementDate, readDate),
  };
}
