import type { AppContext } from '../../../db/appContext';
import type { Reader } from '../../../db/reader';
import { toLedgerDate, type Instant } from '../../../model/dates';
import type { Account } from '../../../model/records/account';
import { UserError } from '../../../model/userError';
import { applyChanges } from '../../ledger/actions/applyChanges';
import { listAccounts } from '../../ledger/queries/listAccounts';
import { loadLedgerDraft } from '../../ledger/queries/loadLedgerDraft';
import { createAccount } from '../../ledger/rules/createAccount';
import type { NewCard } from '../rules/cardInputs';
import { createUserStatement } from '../rules/createUserStatement';
import { getPreviousStatementDate } from '../rules/statementDates';
import { writeStatementMark } from './markStatement';
import { updateCard } from './updateCard';

/** Adding a deleted card again restores its account, and with it its transactions. */
async function prepareAccount(reader: Reader, newCard: NewCard, now: Instant): Promise<Account> {
  const { issuerId, digits } = newCard;
  const existing = (await listAccounts(reader)).find(
    (account) =>
      account.type === 'card' && account.issuerId === issuerId && account.digits.includes(digits),
  );
  if (!existing) return createAccount({ type: 'card', issuerId, digits }, now);
  if (!existing.isArchived) throw new UserError(`You already have this card: ${existing.name}.`);
  return { ...existing, isArchived: false };
}

/** Resolves to the id of the card. */
export function addCard({ database, device }: AppContext, newCard: NewCard): Promise<string> {
  const { issuerId, digits, lastBillStatus, lastBillTotal, ...terms } = newCard;
  const now = device.clock.getNow();
  const statementDate = getPreviousStatementDate(toLedgerDate(now), terms.statementDay);
  const isLastBillPaid = lastBillStatus === 'paid';
  return database.write(async (writer) => {
    const account = await prepareAccount(writer, newCard, now);
    const draft = await loadLedgerDraft(writer, []);
    draft.putAccount(account);
    await applyChanges(writer, draft.getChanges());
    await updateCard(writer, account.id, terms);
    await writeStatementMark(writer, { cardId: account.id, statementDate, isPaid: isLastBillPaid });
    if (!isLastBillPaid) {
      const notice = createUserStatement({
        cardId: account.id,
        statementDate,
        total: lastBillTotal,
      });
      await writer.upsertRecords('notices', [notice]);
    }
    return account.id;
  });
}
