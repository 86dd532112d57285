import { maxBy } from 'es-toolkit';

import type { CategoryId } from '../../../model/categories';
import type {
  Direction,
  Transaction,
  TransactionKind,
  TransactionSource,
} from '../../../model/records/transaction';
import { describeSource, type SourceDescription } from './describeSource';
import { KINDS_BY_DIRECTION } from './kinds';
import { getMerchantRuleId } from './merchantRules';
import { isSpendKind } from './spend';

interface ClassificationContext {
  direction: Direction;
  isCard: boolean;
  hasCashAccount: boolean;
  /** Keyed by merchant rule id. */
  learnedCategories: ReadonlyMap<string, CategoryId>;
}

/** The first value of `field` that is not null. */
export function findStated<Item, Field extends keyof Item>(items: readonly Item[], field: Field) {
  return items.find((item) => item[field] !== null)?.[field] ?? null;
}

/** A recognised merchant beats a bare name, which beats a UPI handle, which beats no name. */
function rateName({ merchant, category }: SourceDescription): number {
  if (merchant === '') return 0;
  if (merchant.includes('@')) return 1;
  return category === null ? 2 : 3;
}

function getDefaultKind(
  { merchant, channel }: Pick<Transaction, 'merchant' | 'channel'>,
  { direction, isCard, hasCashAccount }: ClassificationContext,
): TransactionKind {
  if (direction === 'debit') return channel === 'atm' && hasCashAccount ? 'transfer' : 'purchase';
  if (!isCard) return 'income';
  return merchant === '' ? 'cardPayment' : 'refund';
}

/** Combines what the sources of one transaction say about its other party and its kind. */
export function classifySources(
  sources: readonly TransactionSource[],
  context: ClassificationContext,
) {
  const descriptions = sources.map((source) => describeSource(source, context));
  const { merchant = '', description = '' } = maxBy(descriptions, rateName) ?? {};
  const channel = findStated(descriptions, 'channel');
  const statedKind = findStated(descriptions, 'kind');
  const kind =
    statedKind && KINDS_BY_DIRECTION[context.direction].includes(statedKind)
      ? statedKind
      : getDefaultKind({ merchant, channel }, context);
  const category =
    context.learnedCategories.get(getMerchantRuleId(merchant)) ??
    findStated(descriptions, 'category');
  return {
    merchant,
    description,
    kind,
    channel,
    category: category && (isSpendKind(kind) || channel === 'atm') ? category : 'other',
    chargeType: findStated(descriptions, 'chargeType'),
    providerId: findStated(descriptions, 'providerId'),
  };
}
