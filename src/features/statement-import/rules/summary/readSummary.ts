import { addDays, type DateRange, type IsoDate } from '../../../../model/dates';
import { toPaise, type Paise } from '../../../../model/money';
import type { SummaryField } from '../../data/summaryLabels';
import type { StatedBalances } from '../rows/checkBalances';
import { parseAmount } from '../values/amountText';
import { findDates, resolveDate, type DateOrder, type DateParts } from '../values/dateText';
import { findValueText, type WrittenSummary } from './findWrittenSummary';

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
function readFigure({ values }: WrittenSummary, field: SummaryField, negativeMarker = 'credit') {
  const [amount] = values.flatMap(
    (value) => (value.field === field && parseAmount(value.text)) || [],
  );
  if (!amount) return null;
  const isNegative = amount.sign === '-' || amount.marker === negativeMarker;
  return isNegative ? toPaise(0 - amount.magnitude) : amount.magnitude;
}

export function readBankBalances(written: WrittenSummary): StatedBalances {
  return {
    opening: readFigure(written, 'opening', 'debit'),
    closing: readFigure(written, 'closing', 'debit'),
  };
}

export function readCardBalances(written: WrittenSummary): StatedBalances {
  const negate = (owed: Paise | null) => (owed === null ? null : toPaise(0 - owed));
  return {
    opening: negate(readFigure(written, 'opening')),
    closing: negate(readFigure(written, 'totalDue') ?? readFigure(written, 'closing')),
  };
}

function parsePoints(text: string): number | null {
  return /^\d[\d,]{0,11}$/.test(text) ? Number(text.replaceAll(',', '')) : null;
}

function readExpiringPoints(
  { pointsValues, lineTexts }: WrittenSummary,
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

export function readSummary(written: WrittenSummary, order: DateOrder): StatementSummary {
  const resolve = (parts: DateParts | undefined, latestDate: IsoDate | null = null) =>
    parts ? resolveDate(parts, { order, latestDate }) : null;
  const readDate = (text: string) => resolve(findDates(text)[0]);
  const readPoints = (field: SummaryField) =>
    parsePoints(findValueText(written.pointsValues, field));

  const end = resolve(written.periodDates[1]);
  const start = resolve(written.periodDates[0], end);
  const minimumDue = readFigure(written, 'minimumDue');
  const closing = minimumDue === null ? null : readFigure(written, 'closing');
  const totalDue = readFigure(written, 'totalDue') ?? closing;
  const statementDate =
    readDate(findValueText(written.values, 'statementDate')) ?? (totalDue === null ? null : end);
  return {
    period: start && end && start <= end ? { start, end } : null,
    statementDate,
    dueDate: readDate(findValueText(written.values, 'dueDate')),
    totalDue,
    minimumDue,
    limit: readFigure(written, 'creditLimit'),
    points: readPoints('closing') ?? readPoints('points'),
    expiringPoints: readExpiringPoints(written, statementDate, readDate),
  };
}
