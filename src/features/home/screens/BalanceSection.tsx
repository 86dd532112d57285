import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { IsoMonth } from '../../../model/dates';
import { QueryResult } from '../../../ui/QueryResult';
import { Section } from '../../../ui/Section';
import { getAccountBalances } from '../../ledger/queries/getAccountBalances';
import { BalanceRow } from '../../ledger/screens/accounts/BalanceRow';

/** Leaves out cards, whose reported figure is an available limit and not the user's money. */
export function BalanceSection({ month }: { month: IsoMonth }) {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(getAccountBalances);
  return (
    <QueryResult query={query}>
      {(allBalances) => {
        const balances = allBalances.filter(({ account }) => account.type !== 'card');
        if (balances.length === 0) return null;
        return (
          <Section
            title="Balances"
            action={{
              label: 'See all',
              accessibilityLabel: 'See all balances',
              onPress: () => navigation.navigate('Breakdown', { month, view: 'balances' }),
            }}
          >
            {balances.map(({ account, balance }) => (
              <BalanceRow
                key={account.id}
                account={account}
                balance={balance}
                onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
              />
            ))}
          </Section>
        );
      }}
    </QueryResult>
  );
}
