import { EMI_OFFER } from '../../data/wording';
import type { Fields, TableRecord } from '../table/tableRecord';
import { findForeignAmount, type ParsedAmount } from '../values/amountText';
import type { DateParts } from '../values/dateText';
import type { Entry } from './entry';
import { readBalance } from './readAmounts';

/** A reference column also holds zeros, and remarks such as "TRANSFER TO 1234". */
function readReference({ reference = '' }: Fields): string | null {
  const code = reference.replace(/^[a-z]{3,4}[-/]/i, '').replace(/^0+(?=\d{12}$)/, '');
  return /^\w{6,}$/.test(code) && /[1-9]/.test(code) ? code : null;
}

export function createEntry(
  { line, lines, fields }: TableRecord,
  dateParts: DateParts,
  amount: ParsedAmount,
  sectionDirection: Entry['sectionDirection'],
): Entry {
  const description = fields.description?.replace(EMI_OFFER, '') ?? '';
  const details = {
    description,
    ref: readReference(fields),
    balance: readBalance(fields),
    foreign: findForeignAmount(fields.foreign ?? description),
    accountDigits: /\d{2,4}$/.exec(fields.account ?? '')?.[0] ?? null,
  };
  const hasOwnDate = Boolean(fields.date);
  return { line, lines, dateParts, hasOwnDate, amount, details, sectionDirection };
}
