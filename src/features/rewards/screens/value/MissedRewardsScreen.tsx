import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { getMonth } from '../../../../model/dates';
import { formatWholeRupees } from '../../../../model/money';
import { Amount } from '../../../../ui/Amount';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import { MonthPicker } from '../../../../ui/MonthPicker';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { Text } from '../../../../ui/Text';
import { getMissedRewards, type MissedRewards } from '../../queries/getMissedRewards';

function MissedRewardList({ cardCount, earnedValue, missedValue, items }: MissedRewards) {
  const navigation = useAppNavigation();
  if (cardCount < 2) {
    return (
      <EmptyState
        icon="swap-horizontal"
        message="Set up the rewards of two cards to compare them."
        action={{ label: 'Set up rewards', onPress: () => navigation.navigate('RewardRules') }}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      ListHeaderComponent={
        <Headline
          label="Missed by using the wrong card"
          value={missedValue}
          caption={`An estimate. Your cards earned about ${formatWholeRupees(earnedValue)}.`}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="check-circle-outline"
          message="No other card would have paid more this month."
        />
      }
      renderItem={({ item }) => (
        <Row
          title={item.merchant || 'Unnamed merchant'}
          subtitle={`${formatWholeRupees(item.spend)} on ${item.usedCardName}`}
          trailing={<Amount value={item.missedValue} />}
          onPress={() => navigation.navigate('RewardRules', { cardId: item.betterCardId })}
        >
          <Text variant="label">{`Use ${item.betterCardName}`}</Text>
        </Row>
      )}
    />
  );
}

export function MissedRewardsScreen() {
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const query = useDatabaseQuery(getMissedRewards, month);
  return (
    <Screen title="Missed rewards" isScrollable={false}>
      <MonthPicker month={month} maxMonth={currentMonth} onChange={setMonth} />
      <QueryResult query={query}>{(missed) => <MissedRewardList {...missed} />}</QueryResult>
    </Screen>
  );
}
