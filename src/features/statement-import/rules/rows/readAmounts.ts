import { MAX_AMOUNT, toPaise, type Paise } from '../../../../model/money';
import type { Fields } from '../table/tableRecord';
import { parseAmount, parseDirection, type ParsedAmount } from '../values/amountText';

type AmountRole = 'debit' | 'credit' | 'amount';

/** `error` is in the user's words. */
type AmountResult = { amount: ParsedAmount } | { error: string };

function applyColumnDirection(
  amount: ParsedAmount,
  role: AmountRole,
  fields: Fields,
): ParsedAmount {
  const marker = role === 'amount' ? parseDirection(fields.direction ?? '') : role;
  return { ...amount, marker: amount.marker ?? marker };
}

function describeUnreadAmount(text: string): string {
  return /^\d{1,3}\.\d{3}$/.test(text)
    ? `The point in “${text}” could mark thousands or paise`
    : `“${text}” is not an amount in rupees and paise`;
}

/** Reads the one amount of a row. Its magnitude is 0 when the row moves no money. */
export function readAmount(fields: Fields): AmountResult {
  const amounts: ParsedAmount[] = [];
  for (const role of ['debit', 'credit', 'amount'] as const) {
    const text = fields[role];
    const isRedundant = role === 'amount' && amounts.some(({ magnitude }) => magnitude > 0);
    if (!text || isRedundant) continue;
    const amount = parseAmount(text);
    if (!amount) return { error: describeUnreadAmount(text) };
    amounts.push(applyColumnDirection(amount, role, fields));
  }
  const [amount = amounts[0], secondAmount] = amounts.filter(({ magnitude }) => magnitude > 0);
  if (!amount) return { error: 'It has no amount' };
  if (secondAmount) return { error: 'It has both a debit and a credit' };
  return amount.magnitude > MAX_AMOUNT ? { error: 'It is over the limit of ₹1 crore' } : { amount };
}

export function readBalance(fields: Fields): Paise | null {
  const balance = parseAmount(fields.balance ?? '');
  if (!balance) return null;
  const marker = balance.marker ?? parseDirection(fields.balanceDirection ?? '');
  const isNegative = balance.sign === '-' || marker === 'debit';
  return isNegative ? toPaise(0 - balance.magnitude) : balance.magnitude;
}
