import { partition, uniq } from 'es-toolkit';

import { MONTH_PATTERN } from '../../../../model/data/monthNames';
import type { SummaryField } from '../../data/summaryLabels';
import { getLineText, type Line } from '../lines/document';
import { findDates, type DateParts } from '../values/dateText';
import { findLabelledValues, type LabelledValue } from './findLabelledValues';

/** What a statement says outside its rows, unparsed. */
export interface RawSummary {
  lineTexts: string[];
  values: LabelledValue[];
  /** The values of the points table, whose labels repeat those of the rupee balances. */
  pointsValues: LabelledValue[];
  periodDates: DateParts[];
}

const MONTH_AND_YEAR = new RegExp(String.raw`\b${MONTH_PATTERN}[ ,-]{1,2}20\d\d\b`, 'gi');

export function findValueText(values: readonly LabelledValue[], field: SummaryField): string {
  return values.find((value) => value.field === field)?.text ?? '';
}

function findPeriodDates(lineTexts: readonly string[], values: readonly LabelledValue[]) {
  const labelledRange = `${findValueText(values, 'periodStart')} to ${findValueText(values, 'periodEnd')}`;
  for (const text of [labelledRange, ...lineTexts]) {
    for (const separator of text.matchAll(/\s(?:to(?: date)?\b|-\s)/gi)) {
      const start = findDates(text.slice(0, separator.index)).at(-1);
      const [end] = findDates(text.slice(separator.index));
      if (start && end?.year) return [start, end];
    }
  }
  return [];
}

/** `lines` are the lines that are no transactions. */
export function findRawSummary(lines: readonly Line[]): RawSummary {
  const lineTexts = lines.map(getLineText);
  const allValues = findLabelledValues(lines);
  const [pointsValues, values] = partition(
    allValues,
    ({ field, line }) =>
      field.startsWith('points') ||
      allValues.some((other) => other.line === line && other.field === 'pointsActivity'),
  );
  return { lineTexts, values, pointsValues, periodDates: findPeriodDates(lineTexts, values) };
}

/** The month that a title such as "Statement for January 2027" names, if the file names one only. */
export function findNamedMonth({ lineTexts }: RawSummary): string | null {
  const [month = null, otherMonth] = uniq(lineTexts.join('\n').match(MONTH_AND_YEAR) ?? []);
  return otherMonth ? null : month;
}

export function listSummaryDates({ values, periodDates }: RawSummary): DateParts[] {
  const labelled = values.filter(({ field }) => field === 'statementDate' || field === 'dueDate');
  return [...periodDates, ...labelled.flatMap(({ text }) => findDates(text))];
}
