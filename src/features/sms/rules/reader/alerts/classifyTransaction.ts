import type { AccountHint, TransactionAlert } from '../../../../../model/alert';
import type {
  Channel,
  ChargeType,
  Direction,
  TransactionKind,
} from '../../../../../model/records/transaction';
import type { Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { getToken, type Token } from '../tokens/token';

interface Payment {
  direction: Direction;
  account: AccountHint;
  merchant: string | null;
}

/** The keywords that describe the payment: those of its sentence and of the bank's narration. */
function listKeywords({ tokens, parties }: ParsedMessage, { range }: Movement): Token[] {
  const payee = parties.find(
    ({ role }) => role === 'at' || role === 'to' || role === 'from' || role === 'on',
  );
  let isNarration = false;
  return tokens.filter(({ tag, term }, index) => {
    if (tag === 'narrationLabel' || tag === 'stop') isNarration = tag === 'narrationLabel';
    if (term === null || (index >= range.end && !isNarration)) return false;
    return payee === undefined || index < payee.start || index >= payee.end;
  });
}

function findChargeType(
  message: ParsedMessage,
  movement: Movement,
  keywords: readonly Token[],
): ChargeType | null {
  const charge = keywords.find(({ term }) => term?.chargeType);
  const chargeType = charge?.term?.chargeType;
  if (charge === undefined || chargeType === undefined) return null;
  // "School Fee" and "GST Challan" are payees.
  if (charge.tag === 'name' && /^(?:fees?|gst|int)$/.test(charge.text)) return null;
  if (charge.start < getToken(message.tokens, movement.amount.index).start) return chargeType;

  // After the amount, a charge may be an aside: "sent to Asha, charges Rs 5".
  const isAside =
    message.parties.some(({ role }) => role === 'at' || role === 'to') ||
    message.figures.some(({ role, index }) => role === 'amount' && index > movement.amount.index);
  return isAside && chargeType !== 'fuelSurcharge' ? null : chargeType;
}

function findCreditKind(
  keywords: readonly Token[],
  payment: Payment,
  chargeType: ChargeType | null,
): TransactionKind | null {
  const kinds = keywords.map(({ term }) => term?.kind);
  if (kinds.includes('cashback')) return 'cashback';
  if (kinds.includes('refund') || keywords.some(({ tag }) => tag === 'failure')) return 'refund';
  const isCard =
    payment.account.type === 'card' ||
    (payment.account.type === null && keywords.some(({ term }) => term?.instrument === 'card'));
  if (!isCard) return kinds.includes('income') || chargeType === 'interest' ? 'income' : null;
  if (chargeType !== null) return 'refund';
  const isPayment = keywords.some(
    ({ text, term }) => /payment|pymt|paid/.test(text) || term?.channel === 'bankTransfer',
  );
  return isPayment ? 'cardPayment' : null;
}

function findDebitKind(
  keywords: readonly Token[],
  payment: Payment,
  chargeType: ChargeType | null,
): TransactionKind | null {
  if (chargeType !== null) return 'fee';
  if (payment.account.type !== 'bank') return null;
  if (keywords.some(({ term }) => term?.instrument === 'creditCard')) return 'cardPayment';
  return keywords.some(({ term }) => term?.kind === 'investment') ? 'investment' : null;
}

function findChannel(
  { tokens }: ParsedMessage,
  keywords: readonly Token[],
  merchant: string | null,
): Channel | null {
  if (merchant?.includes('@')) return 'upi';
  if (merchant !== null && /\batm\b/i.test(merchant)) return 'atm';
  const token =
    keywords.find(({ term }) => term?.channel) ??
    tokens.find(
      ({ tag }, index) =>
        tag === 'channel' && ['referenceLabel', 'number'].includes(getToken(tokens, index + 1).tag),
    );
  return token?.term?.channel ?? null;
}

/** What the wording establishes about a transaction. The ledger decides whatever is null. */
export function classifyTransaction(
  message: ParsedMessage,
  movement: Movement,
  payment: Payment,
): Pick<TransactionAlert, 'statedKind' | 'chargeType' | 'channel'> {
  const keywords = listKeywords(message, movement);
  const chargeType = findChargeType(message, movement, keywords);
  const findKind = payment.direction === 'credit' ? findCreditKind : findDebitKind;
  const statedKind = findKind(keywords, payment, chargeType);
  return {
    statedKind,
    chargeType: statedKind === 'fee' || statedKind === 'refund' ? chargeType : null,
    channel: findChannel(message, keywords, payment.merchant),
  };
}
