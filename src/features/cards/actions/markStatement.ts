import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import type { IsoDate } from '../../../model/dates';
import { isSameStatement } from '../rules/statementDates';
import { getCardRecord, updateCard } from './updateCard';

interface StatementMark {
  cardId: string;
  statementDate: IsoDate;
  isPaid: boolean;
}

export async function writeStatementMark(writer: Writer, mark: StatementMark): Promise<void> {
  const { cardId, statementDate, isPaid } = mark;
  const card = await getCardRecord(writer, cardId);
  const otherDates = card.paidStatementDates.filter(
    (date) => !isSameStatement(date, statementDate),
  );
  const paidStatementDates = isPaid ? [...otherDates, statementDate] : otherDates;
  await updateCard(writer, cardId, { paidStatementDates });
}

/** Records or withdraws the user's word that a statement is paid. It adds no transaction. */
export async function markStatement(
  { database }: AppContext,
  mark: StatementMark,
): Promise<StatementMark> {
  await database.write((writer) => writeStatementMark(writer, mark));
  return mark;
}
