import type { ReactNode } from 'react';

import type { Reader } from '../../../../db/reader';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { getLookups } from '../../queries/getLookups';
import { getTransactionDetail, type TransactionDetail } from '../../queries/getTransactionDetail';
import type { Lookups } from '../../rules/transactionText';

export interface LoadedTransaction extends TransactionDetail {
  lookups: Lookups;
}

async function loadTransaction(
  reader: Reader,
  transactionId: string,
): Promise<LoadedTransaction | null> {
  const detail = await getTransactionDetail(reader, transactionId);
  return detail && { ...detail, lookups: await getLookups(reader) };
}

interface TransactionLoaderProps {
  title: string;
  transactionId: string;
  /** Renders a whole screen. */
  children: (loaded: LoadedTransaction) => ReactNode;
}

export function TransactionLoader({ title, transactionId, children }: TransactionLoaderProps) {
  const query = useDatabaseQuery(loadTransaction, transactionId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryResult query={query}>
        {() => (
          <EmptyState icon="text-box-remove-outline" message="This transaction no longer exists." />
        )}
      </QueryResult>
    </Screen>
  );
}
