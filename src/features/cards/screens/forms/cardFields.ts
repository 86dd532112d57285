import type { CardPeriod } from '../../../../model/cardPeriod';
import type { Option } from '../../../../ui/option';

/** The props of the fields that more than one form has. */
export const FIELDS = {
  statementDay: {
    name: 'statementDay',
    label: 'Statement day',
    hint: 'The day of the month on which the bill is made',
  },
  dueOffsetDays: {
    name: 'dueOffsetDays',
    label: 'Days to pay',
    hint: 'From the statement day to the due date',
    unit: 'days',
  },
  graceDays: {
    name: 'graceDays',
    label: 'Grace period',
    hint: 'After the due date, until the bill is overdue',
    unit: 'days',
  },
  limit: { name: 'limit', label: 'Credit limit', hint: 'Optional' },
} as const;

export const PERIOD_OPTIONS: readonly Option<CardPeriod>[] = [
  { value: 'month', label: 'Calendar month' },
  { value: 'cycle', label: 'Statement cycle' },
  { value: 'quarter', label: 'Calendar quarter' },
  { value: 'statementQuarter', label: 'Three statement cycles' },
  { value: 'halfYear', label: 'Half year' },
  { value: 'year', label: 'Calendar year' },
  { value: 'cardYear', label: 'Card year' },
];
