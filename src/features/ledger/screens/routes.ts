import type { RouteTable } from '../../../hooks/navigation';
import type { TransactionFilter } from '../rules/transactionFilter';
import { AccountDetailScreen } from './accounts/AccountDetailScreen';
import { AccountsScreen } from './accounts/AccountsScreen';
import { CategoriesScreen } from './categories/CategoriesScreen';
import { TransactionDetailScreen } from './detail/TransactionDetailScreen';
import { AddTransactionScreen } from './form/AddTransactionScreen';
import { EditTransactionScreen } from './form/EditTransactionScreen';
import { TransactionListScreen } from './list/TransactionListScreen';
import { ReviewScreen } from './review/ReviewScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    TransactionList: { title: string; filter: TransactionFilter };
    TransactionDetail: { transactionId: string };
    AddTransaction:
      | { accountId?: string; date?: string; unreadNoticeId?: string; unreadAlertText?: string }
      | undefined;
    EditTransaction: { transactionId: string };
    Review: undefined;
    Accounts: undefined;
    AccountDetail: { accountId: string };
    Categories: undefined;
  }
}

export const LEDGER_ROUTES: RouteTable = {
  AccountDetail: AccountDetailScreen,
  Accounts: AccountsScreen,
  Categories: CategoriesScreen,
  TransactionDetail: TransactionDetailScreen,
  AddTransaction: AddTransactionScreen,
  EditTransaction: EditTransactionScreen,
  TransactionList: TransactionListScreen,
  Review: ReviewScreen,
};
