import { intersection, pick } from 'es-toolkit';

import type { CategoryId } from '../../../model/categories';
import { toPaise, type Paise } from '../../../model/money';
import type { Account } from '../../../model/records/account';
import type { Transaction, TransactionSource } from '../../../model/records/transaction';
import { applyEdits } from './applyEdits';
import { classifySources, findStated } from './classifySources';
import { getMerchantRuleId } from './merchantRules';

/** What a transaction's fields depend on besides its sources. */
export interface DerivationContext {
  accounts: readonly Account[];
  /** Keyed by merchant rule id. */
  learnedCategories: ReadonlyMap<string, CategoryId>;
}

const SOURCE_NAMES = { alert: 'sms', row: 'csv', manual: 'manual' } as const;

/** An alert knows when the money moved. A statement row knows only when it was posted. */
function findTimingSource(sources: readonly TransactionSource[]): TransactionSource | undefined {
  const alerts = sources.filter((source) => source.type === 'alert');
  return alerts.find(({ isDateStated }) => isDateStated) ?? alerts[0];
}

function deriveAmounts(sources: readonly TransactionSource[]) {
  const foreign = findStated(sources, 'foreign');
  const posted = sources.find(({ type }) => type === 'row')?.amount ?? null;
  const announced =
    sources.find(({ type, amount }) => type !== 'row' && amount !== null)?.amount ?? null;
  const hasSurcharge = !foreign && posted !== null && announced !== null && posted > announced;
  return {
    amount: posted ?? announced,
    foreign,
    includedSurcharge: hasSurcharge ? toPaise(posted - announced) : null,
  };
}

function findReportedBalance(sources: readonly TransactionSource[], isCard: boolean): Paise | null {
  if (!isCard) return findStated(sources, 'balance');
  return findStated(
    sources.filter((source) => source.type === 'alert'),
    'availableLimit',
  );
}

/** Builds the unlinked, unedited transaction that `sources` describe. */
export function deriveTransaction(
  { sources, direction, status }: Pick<Transaction, 'sources' | 'direction' | 'status'>,
  { accounts, learnedCategories }: DerivationContext,
): Transaction {
  const [first] = sources;
  if (!first) throw new RangeError('sources must not be empty');
  const accountIds = sources
    .map((source): string[] => source.accountIds)
    .reduce((ids, next) => intersection(ids, next));
  const accountId = accountIds[0] ?? first.accountIds[0];
  const isAmbiguous = accountIds.length > 1;
  const isCard = accounts.some(({ id, type }) => id === accountId && type === 'card');
  const { date, occurredAt } = findTimingSource(sources) ?? first;
  const hasCashAccount = accounts.some(
    ({ type, isArchived, createdAt }) => type === 'cash' && !isArchived && createdAt <= occurredAt,
  );
  const { amount, foreign, includedSurcharge } = deriveAmounts(sources);
  const { merchant, description, kind, channel, category, chargeType, providerId } =
    classifySources(sources, { direction, isCard, hasCashAccount, learnedCategories });
  // A row that was posted later, and a fee's alert that includes a separate GST row, report the
  // balance after other transactions.
  const balanceSources = sources.filter(
    (source) => source.date === date && (chargeType === null || source.amount === amount),
  );
  return {
    id: first.id,
    accountId,
    accountCandidates: isAmbiguous ? accountIds : [],
    direction,
    date,
    occurredAt,
    ref: findStated(sources, 'ref'),
    reportedBalance: isAmbiguous ? null : findReportedBalance(balanceSources, isCard),
    sourceDate: sources.some(({ amount, foreign }) => foreign !== null || amount !== first.amount)
      ? date
      : null,
    linkedId: null,
    suggestedLinkId: null,
    note: '',
    source: SOURCE_NAMES[first.type],
    status,
    sources,
    editedFields: [],
    amount,
    foreign,
    includedSurcharge: chargeType === null ? includedSurcharge : null,
    merchant,
    description,
    kind,
    channel,
    category,
    chargeType,
    providerId,
  };
}

/** Derives `transaction` again from `sources`, keeping its links and all that the user decided. */
export function replaceSources(
  transaction: Transaction,
  sources: TransactionSource[],
  context: DerivationContext,
): Transaction {
  const derived = deriveTransaction({ ...transaction, sources }, context);
  const isLinked = transaction.linkedId !== null;
  // A rule that was learned since applies to past rows only when the user asks for it.
  const keepsCategory =
    isLinked || context.learnedCategories.has(getMerchantRuleId(transaction.merchant));
  return applyEdits(
    {
      ...derived,
      ...pick(transaction, ['id', 'note', 'linkedId', 'suggestedLinkId']),
      source: transaction.source === 'notification' ? transaction.source : derived.source,
      merchant: isLinked && derived.merchant === '' ? transaction.merchant : derived.merchant,
      kind: isLinked ? transaction.kind : derived.kind,
      category: keepsCategory ? transaction.category : derived.category,
    },
    pick(transaction, transaction.editedFields),
  );
}
