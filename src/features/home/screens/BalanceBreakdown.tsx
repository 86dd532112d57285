import { orderBy, partition } from 'es-toolkit';
import { ScrollView } from 'react-native';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { sumPaise, ZERO_PAISE } from '../../../model/money';
import { EmptyState } from '../../../ui/EmptyState';
import { Headline } from '../../../ui/Headline';
import { QueryResult } from '../../../ui/QueryResult';
import { Section } from '../../../ui/Section';
import { getAccountBalances, type AccountBalance } from '../../ledger/queries/getAccountBalances';
import { BalanceRow } from '../../ledger/screens/accounts/BalanceRow';
import { addShares } from '../rules/spendShares';
import { ShareBar } from './ShareBar';

export function BalanceBreakdown() {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(getAccountBalances);
  return (
    <QueryResult query={query}>
      {(balances) => {
        if (balances.length === 0) {
          return (
            <EmptyState
              icon="bank-outline"
              message="An account appears here with its first bank alert."
              action={{ label: 'Open Accounts', onPress: () => navigation.navigate('Accounts') }}
            />
          );
        }
        const [cardLimits, ownBalances] = partition(
          balances,
          ({ account }) => account.type === 'card',
        );
        return (
          <ScrollView>
            <BalanceHeadline balances={ownBalances} />
            <RankedBalances title="Bank, cash and wallets" balances={ownBalances} />
            <RankedBalances title="Limit available on cards" balances={cardLimits} />
          </ScrollView>
        );
      }}
    </QueryResult>
  );
}

function BalanceHeadline({ balances }: { balances: AccountBalance[] }) {
  if (balances.length === 0) return null;
  const knownAmounts = balances.flatMap(({ balance }) => balance?.amount ?? []);
  if (knownAmounts.length === 0) {
    return (
      <Headline
        label="In your accounts"
        value="Not known"
        caption="Set a balance in Accounts, or wait for an alert that states one."
      />
    );
  }
  const isPartial = knownAmounts.length < balances.length;
  return (
    <Headline
      label="In your accounts"
      value={sumPaise(knownAmounts)}
      caption={
        isPartial ? `Known for ${knownAmounts.length} of ${balances.length} accounts` : undefined
      }
    />
  );
}

function RankedBalances({ title, balances }: { title: string; balances: AccountBalance[] }) {
  const navigation = useAppNavigation();
  if (balances.length === 0) return null;
  const entries = addShares(
    balances.map((entry) => ({ ...entry, amount: entry.balance?.amount ?? ZERO_PAISE })),
  );
  return (
    <Section title={title}>
      {orderBy(entries, ['amount'], ['desc']).map(({ account, balance, share }) => (
        <BalanceRow
          key={account.id}
          account={account}
          balance={balance}
          onPress={() =>
            navigation.navigate('TransactionList', {
              title: account.name,
              filter: { accountId: account.id },
            })
          }
        >
          {/* On a card, a bar would be read as the part of its limit that is used. */}
          {balance && account.type !== 'card' ? <ShareBar share={share} /> : null}
        </BalanceRow>
      ))}
    </Section>
  );
}
