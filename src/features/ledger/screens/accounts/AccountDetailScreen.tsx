import { partition } from 'es-toolkit';

import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { formatDate, formatDayAndMonth } from '../../../../model/dateFormats';
import { toLedgerDate } from '../../../../model/dates';
import { getIssuer } from '../../../../model/issuers';
import { formatRupees, toPaise } from '../../../../model/money';
import { formatQuantity } from '../../../../model/text';
import { Banner } from '../../../../ui/Banner';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { StatusLabel } from '../../../../ui/StatusLabel';
import { ValueRow } from '../../../../ui/ValueRow';
import { listAccountOverviews, type AccountOverview } from '../../queries/listAccountOverviews';
import { ACCOUNT_TYPE_LABELS, getBalanceLabel } from '../../rules/accountLabels';
import type { BalanceGap } from '../../rules/balance';
import { AccountActions } from './AccountActions';

const MAX_LISTED_GAP_COUNT = 3;

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>) {
  const query = useDatabaseQuery(listAccountOverviews);
  const [[overview], otherOverviews] = partition(
    query.data ?? [],
    ({ account }) => account.id === route.params.accountId,
  );
  const mergeTargets = otherOverviews
    .map(({ account }) => account)
    .filter(({ isArchived }) => !isArchived);
  return (
    <Screen title={overview?.account.name ?? 'Account'}>
      <QueryResult query={query}>
        {() =>
          overview ? (
            <>
              <AccountSummary {...overview} />
              <AccountActions account={overview.account} mergeTargets={mergeTargets} />
            </>
          ) : (
            <EmptyState icon="bank-off-outline" message="This account no longer exists." />
          )
        }
      </QueryResult>
    </Screen>
  );
}

function describeGap({ amount, dateRange }: BalanceGap): string {
  const movement = amount < 0 ? 'left' : 'reached';
  const { start, end } = dateRange;
  const period =
    start === end
      ? `on ${formatDayAndMonth(start)}`
      : `between ${formatDayAndMonth(start)} and ${formatDayAndMonth(end)}`;
  return `${formatRupees(toPaise(Math.abs(amount)))} ${movement} this account ${period} with no alert.`;
}

function AccountSummary({ account, balance, gaps }: AccountOverview) {
  const navigation = useAppNavigation();
  const issuer = account.issuerId ? getIssuer(account.issuerId) : null;
  return (
    <>
      <Headline
        label={getBalanceLabel(account.type)}
        value={balance?.amount ?? 'Not known'}
        isRounded={false}
        caption={
          balance
            ? `As reported on ${formatDate(toLedgerDate(balance.reportedAt))}, with what came after`
            : 'No alert has stated it yet. You can set it below.'
        }
      >
        {account.isArchived ? <StatusLabel label="Archived" /> : null}
      </Headline>
      {gaps.length > 0 ? (
        <Banner
          tone="dueSoon"
          title={`${formatQuantity(gaps.length, 'gap')} in this account`}
          message={gaps.slice(-MAX_LISTED_GAP_COUNT).map(describeGap).join('\n')}
          actions={[
            {
              label: 'Import a statement',
              onPress: () => navigation.navigate('Import', { accountId: account.id }),
            },
          ]}
        />
      ) : null}
      <ValueRow label="Type" value={ACCOUNT_TYPE_LABELS[account.type]} />
      {issuer ? <ValueRow label="Bank or issuer" value={issuer.name} /> : null}
      {account.digits.length > 0 ? (
        <ValueRow label="Last digits" value={account.digits.join(', ')} />
      ) : null}
      <Row
        icon="text-box-outline"
        title="Transactions"
        onPress={() =>
          navigation.navigate('TransactionList', {
            title: account.name,
            filter: { accountId: account.id },
          })
        }
      />
    </>
  );
}
