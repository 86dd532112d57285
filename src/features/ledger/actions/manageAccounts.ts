import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import type { Instant } from '../../../model/dates';
import { createId } from '../../../model/identifiers';
import type { Paise } from '../../../model/money';
import type { Account } from '../../../model/records/account';
import { UserError } from '../../../model/userError';
import { getRequiredAccount } from '../queries/getRequiredRecords';
import { loadLedgerDraft } from '../queries/loadLedgerDraft';
import { createAccount, type NewAccount } from '../rules/createAccount';
import { applyChanges } from './applyChanges';

function insertBalance(
  writer: Writer,
  account: Account,
  amount: Paise,
  now: Instant,
): Promise<void> {
  const isCard = account.type === 'card';
  return writer.insertRecords('notices', [
    {
      kind: 'balance',
      id: createId(),
      accountId: account.id,
      observedAt: now,
      origin: 'user',
      importId: null,
      balance: isCard ? null : amount,
      availableLimit: isCard ? amount : null,
    },
  ]);
}

/** Returns the id of the new account. */
export function addAccount(
  { database, device }: AppContext,
  input: NewAccount & { balance?: Paise | null },
): Promise<string> {
  const { balance = null } = input;
  return database.write(async (writer) => {
    const account = createAccount(input, device.clock.getNow());
    const draft = await loadLedgerDraft(writer, []);
    const existing = draft.accounts.find(
      ({ issuerId, type, digits }) =>
        issuerId === account.issuerId &&
        type === account.type &&
        digits.includes(input.digits ?? ''),
    );
    if (existing) throw new UserError(`You already have this account, as ${existing.name}.`);
    draft.putAccount(account);
    await applyChanges(writer, draft.getChanges());
    if (balance !== null) await insertBalance(writer, account, balance, account.createdAt);
    return account.id;
  });
}

/** Renames, archives or restores an account. */
export function updateAccount(
  { database }: AppContext,
  { accountId, name, isArchived }: { accountId: string; name?: string; isArchived?: boolean },
): Promise<void> {
  return database.write(async (writer) => {
    if (name?.trim() === '') throw new UserError('Enter a name for the account.');
    const account = await getRequiredAccount(writer, accountId);
    await writer.upsertRecords('accounts', [
      {
        ...account,
        name: name?.trim() ?? account.name,
        isArchived: isArchived ?? account.isArchived,
      },
    ]);
  });
}

/** Records `balance` as the account's balance now. For a card, it is the available limit. */
export function setBalance(
  { database, device }: AppContext,
  { accountId, balance }: { accountId: string; balance: Paise },
): Promise<void> {
  return database.write(async (writer) =>
    insertBalance(
      writer,
      await getRequiredAccount(writer, accountId),
      balance,
      device.clock.getNow(),
    ),
  );
}
