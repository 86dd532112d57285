import { type } from 'arktype';

import type { IsoDate } from '../../../model/dates';
import {
  amountInput,
  createIntegerInput,
  createTextInput,
  dateInput,
  formatAmountInput,
  percentInput,
} from '../../../model/inputs';
import { billTypeSchema, type Schedule } from '../../../model/records/bill';
import { formatDateInput } from '../../../model/typedDates';
import type { BillDraft } from './billDraft';
import { DEFAULT_TOLERANCE_PCT } from './expectedAmount';
import { createMonthlySchedule, createSchedule, isMonthly } from './schedule';

// A field that the chosen frequency hides keeps its text, and is not checked.
const scheduleFormSchema = type.or(
  {
    frequency: "'monthly'",
    dueDay: createIntegerInput({ min: 1, max: 31 }),
    interval: 'string',
    nextDueDate: 'string',
  },
  {
    frequency: "'month'",
    dueDay: 'string',
    interval: createIntegerInput({ min: 1, max: 24 }),
    nextDueDate: dateInput,
  },
  {
    frequency: "'day'",
    dueDay: 'string',
    interval: createIntegerInput({ min: 7, max: 400 }),
    nextDueDate: dateInput,
  },
);

export const billFormSchema = type({
  provider: createTextInput({ requiredMessage: 'Enter who you pay', maxLength: 60 }),
  type: billTypeSchema,
  expectedAmount: amountInput,
  schedule: scheduleFormSchema,
  consumerNo: createTextInput({ maxLength: 30 }),
  nickname: createTextInput({ maxLength: 30 }),
  accountId: 'string',
  tolerancePct: percentInput,
});
export type BillFormValues = typeof billFormSchema.inferIn;
export type BillFormOutput = typeof billFormSchema.infer;

export const EMPTY_BILL_FORM: BillFormValues = {
  provider: '',
  type: 'other',
  expectedAmount: '',
  schedule: { frequency: 'monthly', dueDay: '', interval: '', nextDueDate: '' },
  consumerNo: '',
  nickname: '',
  accountId: '',
  tolerancePct: String(DEFAULT_TOLERANCE_PCT),
};

function toScheduleValues(schedule: Schedule): BillFormValues['schedule'] {
  if (schedule.unit === 'month' && isMonthly(schedule)) {
    return { ...EMPTY_BILL_FORM.schedule, dueDay: String(schedule.dueDay) };
  }
  return {
    frequency: schedule.unit,
    dueDay: '',
    interval: String(schedule.interval),
    nextDueDate: formatDateInput(schedule.firstDueDate),
  };
}

export function toFormValues(draft: BillDraft): BillFormValues {
  return {
    ...draft,
    expectedAmount: formatAmountInput(draft.expectedAmount),
    schedule: toScheduleValues(draft.schedule),
    accountId: draft.accountId ?? '',
    tolerancePct: String(draft.tolerancePct),
  };
}

/** A monthly bill starts with the month of `startDate`. */
export function toDraft(
  { schedule, accountId, ...fields }: BillFormOutput,
  startDate: IsoDate,
): BillDraft {
  return {
    ...fields,
    schedule:
      schedule.frequency === 'monthly'
        ? createMonthlySchedule(schedule.dueDay, startDate)
        : createSchedule(
            { unit: schedule.frequency, interval: schedule.interval },
            schedule.nextDueDate,
          ),
    accountId: accountId || null,
  };
}
