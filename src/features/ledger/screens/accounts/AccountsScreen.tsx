import { partition } from 'es-toolkit';
import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { EmptyState } from '../../../../ui/EmptyState';
import { IconButton } from '../../../../ui/IconButton';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { StatusLabel } from '../../../../ui/StatusLabel';
import { listAccountOverviews, type AccountOverview } from '../../queries/listAccountOverviews';
import { AddAccountSheet } from './AddAccountSheet';
import { BalanceRow } from './BalanceRow';

export function AccountsScreen() {
  const query = useDatabaseQuery(listAccountOverviews);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add an account', onPress: () => setIsAdding(true) };
  return (
    <Screen
      title="Accounts"
      actions={query.data?.length ? <IconButton icon="plus" {...addAction} /> : null}
    >
      <QueryResult query={query}>
        {(overviews) => {
          if (overviews.length === 0) {
            return (
              <EmptyState
                icon="bank-outline"
                message="An account appears here with its first bank alert, or when you add it."
                action={addAction}
              />
            );
          }
          const [archived, active] = partition(overviews, ({ account }) => account.isArchived);
          const [cards, others] = partition(active, ({ account }) => account.type === 'card');
          return (
            <>
              <AccountSection title="Bank, cash and wallets" overviews={others} />
              <AccountSection title="Limit available on cards" overviews={cards} />
              <AccountSection title="Archived" overviews={archived} />
            </>
          );
        }}
      </QueryResult>
      {isAdding ? <AddAccountSheet onClose={() => setIsAdding(false)} /> : null}
    </Screen>
  );
}

function AccountSection({ title, overviews }: { title: string; overviews: AccountOverview[] }) {
  const navigation = useAppNavigation();
  if (overviews.length === 0) return null;
  return (
    <Section title={title}>
      {overviews.map(({ account, balance, gaps }) => (
        <BalanceRow
          key={account.id}
          account={account}
          balance={balance}
          onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
        >
          {gaps.length > 0 ? (
            <StatusLabel
              tone="dueSoon"
              icon="alert-outline"
              label="Some transactions are missing"
            />
          ) : null}
        </BalanceRow>
      ))}
    </Section>
  );
}
