import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { listAccounts } from '../../ledger/queries/listAccounts';
import type { CardDues } from '../rules/dues';
import { isMissingFromNextTotal } from '../rules/reconcileStatement';
import { SETTLEMENT_TOLERANCE, type Statement } from '../rules/settlement';

/** Evidence that an unsettled statement was paid, too weak to settle it without asking. */
export type PaymentHint =
  | { type: 'bankDebit'; amount: Paise; date: IsoDate }
  | { type: 'smallerPayment'; amount: Paise }
  | { type: 'lowerNextTotal' };

async function findUnpairedDebit(reader: Reader, { total, cycle }: Statement) {
  if (total === null) return undefined;
  const bankIds = (await listAccounts(reader))
    .filter(({ type }) => type === 'bank')
    .map(({ id }) => id);
  const [debit] = await reader.selectRows<{ amount: Paise; date: IsoDate }>(
    `SELECT amount, date FROM transactions INDEXED BY transactions_byAccount
     WHERE accountId IN (SELECT value FROM json_each(?)) AND date >= ? AND abs(amount - ?) <= ?
       AND direction = 'debit' AND status != 'discarded' AND linkedId IS NULL
     LIMIT 1`,
    [JSON.stringify(bankIds), cycle.end, total, SETTLEMENT_TOLERANCE],
  );
  return debit;
}

export async function findPaymentHint(reader: Reader, dues: CardDues): Promise<PaymentHint | null> {
  const { dueStatement, statements } = dues;
  if (!dueStatement) return null;
  const debit = await findUnpairedDebit(reader, dueStatement);
  if (debit) return { type: 'bankDebit', ...debit };
  if (dueStatement.isEstimate && dueStatement.paidAmount > 0) {
    return { type: 'smallerPayment', amount: dueStatement.paidAmount };
  }
  const nextStatement = statements[statements.indexOf(dueStatement) - 1];
  return nextStatement && isMissingFromNextTotal(dueStatement, nextStatement)
    ? { type: 'lowerNextTotal' }
    : null;
}
