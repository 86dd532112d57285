import type { ReactNode } from 'react';

import { formatQuantity } from '../../../model/text';
import { Amount } from '../../../ui/Amount';
import { Row } from '../../../ui/Row';
import { formatShare, type SpendEntry } from '../rules/spendShares';

interface SpendEntryRowProps {
  entry: SpendEntry & { share: number };
  leading?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

export function SpendEntryRow({ entry, ...rowProps }: SpendEntryRowProps) {
  const { name, icon, amount, count, share } = entry;
  const countText = formatQuantity(count, 'transaction');
  return (
    <Row
      {...rowProps}
      icon={icon}
      title={name}
      subtitle={amount > 0 ? `${formatShare(share)} · ${countText}` : countText}
      trailing={<Amount value={amount} isRounded />}
    />
  );
}
