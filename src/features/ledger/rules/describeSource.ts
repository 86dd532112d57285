import type { BuiltInCategoryId } from '../../../model/categories';
import type { Account } from '../../../model/records/account';
import type {
  Channel,
  ChargeType,
  Direction,
  Transaction,
  TransactionKind,
} from '../../../model/records/transaction';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { isKnownMerchant } from '../../merchants/rules/knownMerchants';
import type { Merchant } from '../../merchants/rules/merchant';
import { ATM_WORDING, CHARGE_LABELS, CHARGE_WORDINGS, KIND_WORDINGS } from '../data/wordings';
import { isSpendKind } from './spend';

interface StatedWording {
  description: string;
  kind: TransactionKind | null;
  chargeType?: ChargeType | null;
  channel?: Channel | null;
}

interface Side {
  direction: Direction;
  isCard: boolean;
}

/** What one source's wording establishes. Null leaves a field to other sources or the default. */
export interface SourceDescription {
  description: string;
  merchant: string;
  kind: TransactionKind | null;
  chargeType: ChargeType | null;
  category: BuiltInCategoryId | null;
  channel: Channel | null;
  providerId: string | null;
}

function findChargeType({ description, chargeType, kind }: StatedWording): ChargeType | null {
  if (kind !== null && !isSpendKind(kind)) return null;
  if (chargeType) return chargeType;
  const wording = CHARGE_WORDINGS.find(([, pattern]) => pattern.test(description));
  return wording?.[0] ?? (kind === 'fee' ? 'other' : null);
}

export function isKnownShop({ key, category }: Merchant): boolean {
  return category !== null && isKnownMerchant(key);
}

function findKindWording(description: string, side: Side, merchant: Merchant) {
  const wording = KIND_WORDINGS.find(
    ({ pattern, direction = side.direction, isCard = side.isCard }) =>
      direction === side.direction && isCard === side.isCard && pattern.test(description),
  );
  // A credit from "NETFLIX AUTOPAY" is the shop's refund.
  const isShopWording =
    wording?.kind === 'cardPayment' && merchant.role === null && isKnownShop(merchant);
  return isShopWording ? undefined : wording;
}

/** Reads the kind, the charge and the other party from the wording of a source. */
export function describeSource(source: StatedWording, side: Side): SourceDescription {
  const { description, channel = null } = source;
  const isDebit = side.direction === 'debit';
  const unnamed = { description, chargeType: null, category: null, channel, providerId: null };

  const chargeType = findChargeType(source);
  if (chargeType) {
    const { label, creditLabel = label, category = null } = CHARGE_LABELS[chargeType];
    const merchant = isDebit ? label : creditLabel;
    return { ...unnamed, merchant, kind: isDebit ? 'fee' : 'refund', chargeType, category };
  }
  if (isDebit && (channel === 'atm' || ATM_WORDING.test(description))) {
    return { ...unnamed, merchant: 'ATM withdrawal', kind: null, category: 'cash', channel: 'atm' };
  }

  const merchant = identifyMerchant(description);
  const wording = findKindWording(description, side, merchant);
  // An alert words a SIP like any other debit, so its `purchase` establishes nothing.
  const kind = (source.kind === 'purchase' ? null : source.kind) ?? wording?.kind ?? null;
  if (wording?.label && wording.kind === kind) return { ...unnamed, merchant: wording.label, kind };
  return {
    description,
    merchant: merchant.name,
    kind: merchant.role === 'investment' && kind !== 'income' ? 'investment' : kind,
    chargeType: null,
    category: merchant.category,
    channel: channel ?? merchant.channel,
    providerId: merchant.providerId,
  };
}

/** False when the transaction's kind is only the default for its direction. */
export function hasStatedKind(
  { sources, direction }: Transaction,
  account: Account | undefined,
): boolean {
  const side = { direction, isCard: account?.type === 'card' };
  return sources.some((source) => describeSource(source, side).kind !== null);
}
