import type { RouteTable } from '../../../hooks/navigation';
import type { TransactionFilter } from '../rules/transactionFilter';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    TransactionList: { title: string; filter: TransactionFilter };
    TransactionDetail: { transactionId: string };
    AddTransaction: { unreadNoticeId?: string; date?: string } | undefined;
    Review: undefined;
    Accounts: undefined;
    AccountDetail: { accountId: string };
    Categories: undefined;
  }
}

export const LEDGER_ROUTES: RouteTable = {};
