import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import { formatRupees, formatWholeRupees } from '../../../../model/money';
import type { Card } from '../../../../model/records/card';
import { CumulativeChart } from '../../../../ui/charts/CumulativeChart';
import { Block, Stack } from '../../../../ui/layout';
import { QueryResult } from '../../../../ui/QueryResult';
import { Text } from '../../../../ui/Text';
import { ValueRow } from '../../../../ui/ValueRow';
import { listCategories } from '../../../ledger/queries/listCategories';
import type { CardDetail } from '../../queries/getCardDetail';
import { listRunningSpend } from '../../queries/getQualifyingSpend';
import { describeWaiver, describeWaiverPace } from '../../rules/cardText';
import { getRenewalDate } from '../../rules/periods';
import { isFreeCard, type WaiverProgress } from '../../rules/waiver';
import { EditableSection } from './EditableSection';

function formatAnnualFee(card: Card): string {
  if (card.isLifetimeFree) return 'Lifetime free';
  if (card.annualFee === null) return 'Not known';
  return card.annualFee === 0 ? 'None' : `${formatRupees(card.annualFee)} + GST`;
}

function WaiverChart({ card, waiver }: { card: Card; waiver: WaiverProgress }) {
  const today = useToday();
  const excludedCategories = card.waiverExcludedCategories;
  const filter = { cardId: card.id, dateRange: waiver.cardYear, excludedCategories };
  const pointsQuery = useDatabaseQuery(listRunningSpend, filter);
  const { data: categories = [] } = useDatabaseQuery(listCategories);
  const excludedNames = categories
    .filter(({ id }) => excludedCategories.includes(id))
    .map(({ name }) => name);
  return (
    <Block>
      <Stack gap="xs">
        <Text variant="heading" tone={waiver.isWaived ? 'moneyIn' : 'ink'}>
          {describeWaiver(waiver)}
        </Text>
        <Text variant="detail" tone="muted">
          {describeWaiverPace(waiver)}
        </Text>
      </Stack>
      <QueryResult query={pointsQuery}>
        {(points) => (
          <CumulativeChart
            label="Spend toward the fee waiver"
            range={waiver.cardYear}
            points={points}
            target={waiver.target}
            today={today}
          />
        )}
      </QueryResult>
      {excludedNames.length > 0 ? (
        <Text variant="caption" tone="muted">{`Not counted: ${excludedNames.join(', ')}`}</Text>
      ) : null}
    </Block>
  );
}

export function AnnualFeeSection({ card }: { card: CardDetail }) {
  const today = useToday();
  const { anniversary, waiverSpendTarget, waiver, previousWaiver } = card;
  return (
    <EditableSection cardId={card.id} section="annualFee">
      <ValueRow label="Fee" value={formatAnnualFee(card)} />
      {waiverSpendTarget && !isFreeCard(card) ? (
        <ValueRow label="Waived on spending" value={`${formatRupees(waiverSpendTarget)} a year`} />
      ) : null}
      <ValueRow
        label="Next anniversary"
        value={anniversary ? formatDate(getRenewalDate(today, anniversary)) : 'Not known'}
      />
      {previousWaiver && previousWaiver.spend > 0 ? (
        <ValueRow
          label="Spend last card year"
          value={`${formatWholeRupees(previousWaiver.spend)}${previousWaiver.isWaived ? ', target reached' : ''}`}
        />
      ) : null}
      {waiver ? <WaiverChart card={card} waiver={waiver} /> : null}
    </EditableSection>
  );
}
