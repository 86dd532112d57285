import type { AccountHint, TransactionAlert } from '../../../../../model/alert';
import type {
  Channel,
  ChargeType,
  Direction,
  TransactionKind,
} from '../../../../../model/records/transaction';
import { hasParty, type Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { hasTag, type Token } from '../tokens/token';

interface Payment {
  direction: Direction;
  account: AccountHint;
  merchant: string | null;
}

/**
 * The words that may classify the payment: those of its sentences and of the bank's narration, but
 * not those of the payee's name.
 */
function listDescriptors({ first, parties }: ParsedMessage, { lastSentence }: Movement): Token[] {
  const payee = parties.find(
    ({ role }) => role === 'at' || role === 'to' || role === 'from' || role === 'on',
  );
  const descriptors: Token[] = [];
  let narrationSentence = -1;
  for (let token = first; !token.isBoundary; token = token.next) {
    const { kind, chargeType, channel, instrument } = token.meaning;
    if (token === payee?.first) token = payee.last;
    else if (token.tag === 'narrationLabel') narrationSentence = token.sentence;
    else if (token.sentence > lastSentence && token.sentence !== narrationSentence) continue;
    else if (kind ?? chargeType ?? channel ?? instrument) descriptors.push(token);
  }
  return descriptors;
}

function hasKind(descriptors: readonly Token[], kind: TransactionKind): boolean {
  return descriptors.some(({ meaning }) => meaning.kind === kind);
}

function findChargeType(
  { figures }: ParsedMessage,
  movement: Movement,
  descriptors: readonly Token[],
): ChargeType | null {
  const charge = descriptors.find(({ meaning }) => meaning.chargeType);
  const chargeType = charge?.meaning.chargeType;
  if (charge === undefined || chargeType === undefined) return null;
  // "School Fee" and "GST Challan" are payees.
  if (charge.tag === 'name' && ['fee', 'fees', 'gst', 'int'].includes(charge.text)) return null;

  const amountStart = movement.amount.token.start;
  const hasPayee = hasParty(movement, 'at', 'to');
  if (charge.start < amountStart) return hasPayee && chargeType === 'other' ? null : chargeType;
  // After the amount, a charge may be an aside: "sent to Asha, charges Rs 5".
  const isAside =
    movement.parties.some(
      ({ role, last }) => (role === 'at' || role === 'to') && last.end < charge.start,
    ) ||
    figures.some(
      ({ token }) =>
        token === charge.next || (token === charge.next.next && charge.next.tag === 'of'),
    );
  return isAside ? null : chargeType;
}

function findCreditKind(
  movement: Movement,
  descriptors: readonly Token[],
  { account, merchant }: Payment,
  chargeType: ChargeType | null,
): TransactionKind | null {
  const isRefund = hasKind(descriptors, 'refund') || hasTag(movement.keywords, 'failure');
  // One template says "reversal/cashback from Acme" for both.
  if (
    hasKind(descriptors, 'cashback') &&
    (!isRefund || merchant === null || /cashback/i.test(merchant))
  )
    return 'cashback';
  if (isRefund) return 'refund';

  const isCard =
    account.type === 'card' ||
    (account.type === null && descriptors.some(({ meaning }) => meaning.instrument === 'card'));
  if (!isCard) return hasKind(descriptors, 'income') || chargeType === 'interest' ? 'income' : null;
  if (chargeType !== null) return 'refund';
  const isPayment = movement.keywords.some(
    ({ text, meaning }) =>
      /payment|pymt|paid|receipt|thank/.test(text) || meaning.channel === 'bankTransfer',
  );
  return isPayment ? 'cardPayment' : null;
}

function findDebitKind(
  descriptors: readonly Token[],
  { account }: Payment,
  chargeType: ChargeType | null,
): TransactionKind | null {
  if (chargeType !== null) return 'fee';
  if (account.type !== 'bank') return null;
  if (descriptors.some(({ meaning }) => meaning.instrument === 'creditCard')) return 'cardPayment';
  return hasKind(descriptors, 'investment') ? 'investment' : null;
}

function findChannel(
  { keywords }: ParsedMessage,
  descriptors: readonly Token[],
  merchant: string | null,
): Channel | null {
  if (merchant?.includes('@')) return 'upi';
  if (merchant !== null && /\batm\b/i.test(merchant)) return 'atm';
  // In a later sentence, only "UPI Ref…" or a narration is about this payment.
  const token =
    descriptors.find(({ meaning }) => meaning.channel) ??
    keywords.find(
      ({ tag, next }) =>
        tag === 'channel' && ['referenceLabel', 'number', 'identifier'].includes(next.tag),
    );
  return token?.meaning.channel ?? null;
}

/** What the wording establishes about a transaction. The ledger decides whatever is null. */
export function classifyTransaction(
  message: ParsedMessage,
  movement: Movement,
  payment: Payment,
): Pick<TransactionAlert, 'statedKind' | 'chargeType' | 'channel'> {
  const descriptors = listDescriptors(message, movement);
  const chargeType = findChargeType(message, movement, descriptors);
  const statedKind =
    payment.direction === 'credit'
      ? findCreditKind(movement, descriptors, payment, chargeType)
      : findDebitKind(descriptors, payment, chargeType);
  return {
    statedKind,
    chargeType: statedKind === 'fee' || statedKind === 'refund' ? chargeType : null,
    channel: findChannel(message, descriptors, payment.merchant),
  };
}
