import type { AppContext } from '../../db/appContext';
import { getSettings } from '../../db/settings';
import type { PickedFile } from '../../device/files';
import { createId } from '../../model/identifiers';
import { scaleProgress, type WorkOptions } from '../../model/progress';
import type { Account } from '../../model/records/account';
import { planStatementRows, type StatementPlan } from '../ledger/actions/importRows';
import { listAccounts } from '../ledger/queries/listAccounts';
import { loadDocument } from './formats/loadDocument';
import type { StatementDocument } from './rules/lines/document';
import {
  listPayingAccounts,
  selectPayingAccount,
  type PayingAccount,
} from './rules/payingAccounts';
import { readStatement, type ReadingChoices, type Statement } from './rules/readStatement';
import { suggestAccount } from './rules/suggestAccount';

export interface ImportChoices extends ReadingChoices {
  /** A stored account, or a new one that the import will store. */
  account?: Account;
  /** Used unless the file names another account. */
  preferredAccountId?: string;
  payingDigits?: string;
}

interface ImportSource {
  fileName: string;
  document: StatementDocument;
}

/** An import that has been read and planned. Nothing of it is stored yet. */
export interface ImportDraft {
  source: ImportSource;
  choices: ImportChoices;
  statement: Statement;
  payingAccounts: PayingAccount[];
  /** Null until the account is known. */
  plan: StatementPlan | null;
}

/** Reads `source` with the user's `choices`, and matches its rows against the ledger. */
export async function prepareImport(
  { database, device }: AppContext,
  source: ImportSource,
  choices: ImportChoices,
  options: WorkOptions = {},
): Promise<ImportDraft> {
  const settings = await database.read((reader) => getSettings(reader, 'import'));
  const columnMappings = { ...settings.columnMappings, ...choices.columnMappings };
  const wholeStatement = await readStatement(
    source.document,
    { ...choices, columnMappings },
    scaleProgress(options, 0, 0.3),
  );
  const payingAccounts = listPayingAccounts(wholeStatement);
  const paying = payingAccounts.find(({ digits }) => digits === choices.payingDigits);
  const statement = selectPayingAccount(
    wholeStatement,
    (paying ?? payingAccounts[0])?.digits ?? '',
  );

  const plan = await database.read(async (reader) => {
    const suggestion = { preferredId: choices.preferredAccountId, now: device.clock.getNow() };
    const account =
      choices.account ?? suggestAccount(await listAccounts(reader), statement.account, suggestion);
    if (!account) return null;
    // The ledger would take a card's running balance for its available limit.
    const rows =
      account.type === 'card'
        ? statement.rows.map((row) => ({ ...row, balance: null }))
        : statement.rows;
    const input = { account, importId: createId(), rows };
    return planStatementRows(reader, input, scaleProgress(options, 0.3, 1));
  });
  return { source, choices, statement, payingAccounts, plan };
}

/** Throws PasswordError for a locked PDF that `password` does not open. */
export async function openStatementFile(
  context: AppContext,
  { file, password, ...choices }: ImportChoices & { file: PickedFile; password?: string },
  options: WorkOptions = {},
): Promise<ImportDraft> {
  const document = await loadDocument(file, { password, ...scaleProgress(options, 0, 0.3) });
  const source = { fileName: file.name, document };
  return prepareImport(context, source, choices, scaleProgress(options, 0.3, 1));
}
