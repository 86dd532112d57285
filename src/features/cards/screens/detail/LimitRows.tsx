import { xor } from 'es-toolkit';
import { useState } from 'react';

import { useAction } from '../../../../hooks/useAction';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { formatWholeRupees } from '../../../../model/money';
import { Button } from '../../../../ui/Button';
import { OptionSheet } from '../../../../ui/OptionSheet';
import { ProgressBar } from '../../../../ui/ProgressBar';
import { Row } from '../../../../ui/Row';
import { ValueRow } from '../../../../ui/ValueRow';
import { shareLimit } from '../../actions/shareLimit';
import { listCards } from '../../queries/listCards';
import type { CardSummary } from '../../queries/listCardSummaries';
import { listLimitPartners, type LimitUsage } from '../../rules/limitUsage';

function LimitUsageRow(usage: LimitUsage) {
  const { limit, usedAmount, usedRatio, availableAmount } = usage;
  const limitText = limit === null ? 'Not known' : formatWholeRupees(limit);
  if (usedAmount === null || usedRatio === null || availableAmount === null) {
    return (
      <>
        <ValueRow label="Credit limit" value={limitText} />
        {availableAmount === null ? null : (
          <ValueRow label="Available" value={formatWholeRupees(availableAmount)} />
        )}
        {usedAmount === null ? null : (
          <ValueRow label="Outstanding" value={formatWholeRupees(usedAmount)} />
        )}
      </>
    );
  }
  return (
    <Row
      title={`${formatWholeRupees(usedAmount)} of ${limitText} used`}
      subtitle={
        availableAmount < 0 ? 'Over the limit' : `${formatWholeRupees(availableAmount)} left`
      }
      subtitleTone={availableAmount < 0 ? 'late' : 'muted'}
    >
      <ProgressBar label="Limit used" fraction={usedRatio} tone="muted" />
    </Row>
  );
}

function SharedLimitRow({ card }: { card: CardSummary }) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: cards = [] } = useDatabaseQuery(listCards);
  const share = useAction(shareLimit);
  const partnerIds = listLimitPartners(card, cards).map(({ id }) => id);
  const options = cards
    .filter(({ id, account }) => id !== card.id && account.issuerId === card.account.issuerId)
    .map(({ id, account }) => ({ value: id, label: account.name }));
  if (options.length === 0) return null;
  return (
    <>
      <Row
        title="Shared limit"
        subtitle={
          partnerIds.length > 0 ? `With ${card.limitPartnerNames.join(', ')}` : 'Not shared'
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isMultiple
        title="Shares its limit with"
        isOpen={isOpen}
        options={options}
        selectedValues={partnerIds}
        onSelect={(partnerId) => share.run(card.id, xor(partnerIds, [partnerId]))}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      />
    </>
  );
}

export function LimitRows({ card }: { card: CardSummary }) {
  return (
    <>
      <LimitUsageRow {...card.limitUsage} />
      <SharedLimitRow card={card} />
    </>
  );
}
