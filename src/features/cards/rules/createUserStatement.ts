import { getStartOfDay, type IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { StatementNotice } from './inferCycle';

export interface UserStatement {
  cardId: string;
  statementDate: IsoDate;
  /** Null records an unpaid bill of unknown amount. */
  total: Paise | null;
}

/** The id depends on the statement only, so a corrected total replaces the earlier one. */
export function createUserStatement({
  cardId,
  statementDate,
  total,
}: UserStatement): StatementNotice {
  return {
    id: `user:${cardId}:${statementDate}`,
    kind: 'statement',
    accountId: cardId,
    observedAt: getStartOfDay(statementDate),
    origin: 'user',
    importId: null,
    isReminder: false,
    statementDate,
    dueDate: null,
    totalDue: total,
    minimumDue: null,
    creditLimit: null,
  };
}
