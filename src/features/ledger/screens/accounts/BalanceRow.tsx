import type { ReactNode } from 'react';

import { formatDate } from '../../../../model/dateFormats';
import { toLedgerDate } from '../../../../model/dates';
import { Amount } from '../../../../ui/Amount';
import { Row } from '../../../../ui/Row';
import { Text } from '../../../../ui/Text';
import type { AccountBalance } from '../../queries/getAccountBalances';
import { ACCOUNT_ICONS } from '../../rules/accountLabels';

interface BalanceRowProps extends AccountBalance {
  onPress: () => void;
  children?: ReactNode;
}

export function BalanceRow({ account, balance, ...rowProps }: BalanceRowProps) {
  return (
    <Row
      {...rowProps}
      icon={ACCOUNT_ICONS[account.type]}
      title={account.name}
      subtitle={balance ? `Reported ${formatDate(toLedgerDate(balance.reportedAt))}` : undefined}
      trailing={
        balance ? (
          <Amount value={balance.amount} isRounded />
        ) : (
          <Text variant="detail" tone="muted">
            Not known
          </Text>
        )
      }
    />
  );
}
