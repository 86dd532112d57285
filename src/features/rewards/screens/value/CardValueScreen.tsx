import { useState } from 'react';

import type { ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import { addMonthsToDate } from '../../../../model/dates';
import { formatWholeRupees, toPaise, type Paise } from '../../../../model/money';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import { Block } from '../../../../ui/layout';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { SegmentedChoice } from '../../../../ui/SegmentedChoice';
import { Text } from '../../../../ui/Text';
import { ValueRow } from '../../../../ui/ValueRow';
import { getCardValue, type CardValue } from '../../queries/getCardValue';
import { CardValueVerdict } from './CardValueVerdict';
import { MissedRewardsRow } from './MissedRewardsRow';

const YEAR_OPTIONS = [
  { value: 'current', label: 'This year' },
  { value: 'previous', label: 'Last year' },
] as const;

function formatCost(cost: Paise): string {
  return formatWholeRupees(toPaise(0 - cost));
}

function describeAnnualFee({ fee, waiver }: CardValue): string {
  if (fee === null) return 'Not known';
  if (fee > 0) return formatCost(fee);
  return waiver?.isWaived ? 'Waived' : 'None';
}

function CardValueDetail({ value }: { value: CardValue }) {
  const today = useToday();
  const { range, alternatives } = value;
  const dates = `${formatDate(range.start)} to ${formatDate(range.end)}`;
  if (value.spend === 0) {
    return (
      <EmptyState
        icon="scale-balance"
        message={`No spend is recorded on this card from ${dates}.`}
      />
    );
  }
  return (
    <>
      <Headline
        label={`${value.cardName}: rewards less costs`}
        value={value.netValue}
        caption={`Estimated on ${formatWholeRupees(value.spend)} of spend\n${dates}`}
      />
      <CardValueVerdict value={value} isYearOpen={range.end > today} />
      <ValueRow label="Rewards" value={formatWholeRupees(value.rewardValue)} />
      {value.bonusValue === 0 ? null : (
        <ValueRow label="Milestone bonuses" value={formatWholeRupees(value.bonusValue)} />
      )}
      <ValueRow label="Annual fee with GST" value={describeAnnualFee(value)} />
      {value.forexCost === 0 ? null : (
        <ValueRow label="Forex markup with GST" value={formatCost(value.forexCost)} />
      )}
      {alternatives.length > 0 ? (
        <Section
          title={`${formatWholeRupees(value.alternativeValue)} on your other cards`}
          description="What the same purchases would have earned on the best of them, within its caps."
        >
          {alternatives.map((alternative) => (
            <ValueRow
              key={alternative.cardId}
              label={alternative.cardName}
              value={formatWholeRupees(alternative.value)}
            />
          ))}
          <MissedRewardsRow />
        </Section>
      ) : null}
      <Block>
        <Text variant="detail" tone="muted">
          Lounge visits, discounts and welcome gifts are not counted.
        </Text>
      </Block>
    </>
  );
}

export function CardValueScreen({ route }: ScreenProps<'CardValue'>) {
  const today = useToday();
  const [year, setYear] = useState<'current' | 'previous'>('current');
  const date = year === 'current' ? today : addMonthsToDate(today, -12);
  const query = useDatabaseQuery(getCardValue, route.params.cardId, date);
  return (
    <Screen title="Is it worth its fee?">
      <Block>
        <SegmentedChoice label="Card year" options={YEAR_OPTIONS} value={year} onChange={setYear} />
      </Block>
      <QueryResult query={query}>{(value) => <CardValueDetail value={value} />}</QueryResult>
    </Screen>
  );
}
