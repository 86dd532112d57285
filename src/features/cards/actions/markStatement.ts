import type { AppContext } from '../../../db/appContext';
import type { IsoDate } from '../../../model/dates';
import { isSameStatement } from '../rules/statementDates';
import { getCardRecord, updateCard } from './updateCard';

export interface StatementMark {
  cardId: string;
  statementDate: IsoDate;
  isPaid: boolean;
}

/** Records or withdraws the user's word that a statement is paid. It adds no transaction. */
export function markStatement(
  { database }: AppContext,
  mark: StatementMark,
): Promise<StatementMark> {
  const { cardId, statementDate, isPaid } = mark;
  return database.write(async (writer) => {
    const card = await getCardRecord(writer, cardId);
    const otherDates = card.paidStatementDates.filter(
      (date) => !isSameStatement(date, statementDate),
    );
    const paidStatementDates = isPaid ? [...otherDates, statementDate] : otherDates;
    await updateCard(writer, cardId, { paidStatementDates });
    return mark;
  });
}
