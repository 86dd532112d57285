import type { AccountHint, Alert, TransactionAlert } from '../../../../model/alert';
import type { Instant } from '../../../../model/dates';
import type { Account } from '../../../../model/records/account';
import type { Notice } from '../../../../model/records/notice';
import { getAlertId, type CapturedAlert } from '../capturedAlert';
import { findFittingAccounts, hasDigits } from '../findFittingAccounts';
import { estimateInstant } from './createAlertSource';
import type { LedgerDraft } from './ledgerDraft';
import { resolveAccount } from './resolveAccount';

function findNoticeAccount(
  accounts: readonly Account[],
  hint: AccountHint,
): Pick<Notice, 'accountId' | 'accountHint'> {
  const [first, second] = findFittingAccounts(accounts, hint).filter(
    (account) => hint.digits === null || hint.isDebitCard || hasDigits(account, hint.digits),
  );
  if (!first) return { accountId: null, accountHint: hint };
  return { accountId: second ? null : first.id };
}

/** Returns `notice` itself while no single account fits its `accountHint`. */
export function assignNoticeAccount(notice: Notice, accounts: readonly Account[]): Notice {
  const { accountHint, ...rest } = notice;
  const accountId = accountHint && findNoticeAccount(accounts, accountHint).accountId;
  return accountId ? { ...rest, accountId } : notice;
}

/** A notice creates its account only when it states both the type and the digits. */
function resolveNoticeAccount(draft: LedgerDraft, hint: AccountHint, receivedAt: Instant) {
  if (hint.digits !== null && hint.type !== null) resolveAccount(draft, hint, receivedAt);
  return findNoticeAccount(draft.accounts, hint);
}

export function planNotice(
  draft: LedgerDraft,
  captured: CapturedAlert,
  alert: Exclude<Alert, TransactionAlert>,
): Notice {
  const { sender, digest, receivedAt } = captured;
  const base = {
    id: getAlertId(captured),
    accountId: null,
    observedAt: receivedAt,
    origin: 'sms',
    importId: null,
  } as const;
  switch (alert.kind) {
    case 'unread':
      return { ...base, ...alert, sender, digest, isHandled: false };
    case 'bill':
    case 'billPaid':
      return { ...base, ...alert };
    case 'statement': {
      const { account, ...fields } = alert;
      const hint = { ...account, type: 'card' } as const;
      if (account.digits !== null && account.type !== 'bank')
        resolveAccount(draft, hint, receivedAt);
      return { ...base, ...fields, creditLimit: null, ...findNoticeAccount(draft.accounts, hint) };
    }
    case 'balance': {
      const { account, statedDate, ...fields } = alert;
      const observedAt = Math.min(estimateInstant(receivedAt, statedDate), receivedAt);
      return {
        ...base,
        ...fields,
        observedAt,
        ...resolveNoticeAccount(draft, account, receivedAt),
      };
    }
    case 'points': {
      const { account, ...fields } = alert;
      return { ...base, ...fields, ...resolveNoticeAccount(draft, account, receivedAt) };
    }
    case 'mandate': {
      // A lender's notice names an account at another bank, so a mandate creates no account.
      const { account, ...fields } = alert;
      return { ...base, ...fields, ...findNoticeAccount(draft.accounts, account) };
    }
  }
}
