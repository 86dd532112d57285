import { memoize } from 'es-toolkit';

import type { Table } from '../table/column';
import type { TableRecord } from '../table/tableRecord';
import { parseDateCell } from '../values/dateText';
import { parseSectionHeading } from '../values/sectionHeading';
import { classifyRecord, type RecordContext, type RecordResult } from './classifyRecord';

/** Classifies the records of one file in order, each in the context of those above it. */
export class RecordClassifier {
  private readonly context: RecordContext;
  private readonly parseDateCell = memoize(parseDateCell);
  private hasDebitSection = false;

  constructor({ isGrid }: { isGrid: boolean }) {
    this.context = { isGrid, sectionDirection: null };
  }

  startTable({ caption = '' }: Table): void {
    this.context.previous = undefined;
    this.updateSection(caption);
  }

  classifyNext(record: TableRecord): RecordResult {
    const { context } = this;
    const { date, description } = record.fields;
    const dateParts = this.parseDateCell(date ?? '');
    const result = classifyRecord(record, dateParts, context);

    const isDateHeading = dateParts !== null && record.line.cells.length === 1;
    if (dateParts) context.dateAbove = { parts: dateParts, isHeading: isDateHeading };
    context.previous = isDateHeading ? undefined : result;
    const label = date ?? description;
    if (result.type === 'other' && !dateParts && label) this.updateSection(label);
    return result;
  }

  private updateSection(text: string): void {
    const direction = parseSectionHeading(text);
    if (direction === 'debit') this.hasDebitSection = true;
    // Until the heading of the debits is found, any unknown text may be that heading.
    if (direction !== null || !this.hasDebitSection) this.context.sectionDirection = direction;
  }
}
