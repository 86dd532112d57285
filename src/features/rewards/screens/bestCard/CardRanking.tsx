import { View } from 'react-native';

import { useAppNavigation } from '../../../../hooks/navigation';
import { formatRupees, type Paise } from '../../../../model/money';
import { Amount } from '../../../../ui/Amount';
import { Banner } from '../../../../ui/Banner';
import { Headline } from '../../../../ui/Headline';
import { Divider } from '../../../../ui/layout';
import { Row } from '../../../../ui/Row';
import { Text } from '../../../../ui/Text';
import type { RankedCard } from '../../rules/rankCandidates';

function RankedCardRow({ rankedCard, isBest }: { rankedCard: RankedCard; isBest: boolean }) {
  const navigation = useAppNavigation();
  const { cardId, cardName, value, reason, progress } = rankedCard;
  return (
    <Row
      title={cardName}
      subtitle={reason}
      trailing={
        value === null ? undefined : (
          <Amount value={value} tone={isBest && value > 0 ? 'moneyIn' : 'ink'} />
        )
      }
      onPress={() =>
        navigation.navigate(rankedCard.hasRules ? 'CardDetail' : 'CardCatalogue', { cardId })
      }
    >
      {progress ? <Text variant="caption">{progress}</Text> : null}
    </Row>
  );
}

export function CardRanking({
  ranking,
  amount,
}: {
  ranking: readonly RankedCard[];
  amount: Paise;
}) {
  const [best] = ranking;
  const hasAnyValue = ranking.some(({ value }) => value !== null && value !== 0);
  return (
    <>
      {best && best.value !== null ? (
        <View aria-live="polite">
          <Headline
            label={`Estimated ${best.value < 0 ? 'cost' : 'reward'} on ${formatRupees(amount)}`}
            value={best.value}
            isRounded={false}
            tone={best.value > 0 ? 'moneyIn' : 'ink'}
          >
            <Text variant="title">
              {hasAnyValue ? `Use ${best.cardName}` : 'None of these cards earns on this'}
            </Text>
          </Headline>
          <Divider />
        </View>
      ) : null}
      {ranking.some(({ hasRules }) => hasRules) ? null : (
        <Banner message="Tap each card and pick its product, to see which one pays most." />
      )}
      <View role="list" aria-label="Cards, best first">
        {ranking.map((rankedCard) => (
          <View key={rankedCard.cardId} role="listitem">
            <RankedCardRow rankedCard={rankedCard} isBest={rankedCard === best} />
          </View>
        ))}
      </View>
    </>
  );
}
