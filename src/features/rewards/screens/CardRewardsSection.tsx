import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatWholeRupees } from '../../../model/money';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { needsProduct } from '../../cards/rules/resolveCard';
import { getCardRewards, type CardRewards } from '../queries/getCardRewards';
import { ChooseProductRow } from './catalogue/ChooseProductRow';
import { PointsRow } from './points/PointsRow';
import { RewardTermRows } from './terms/RewardTermRows';

function RewardsSection({ rewards }: { rewards: CardRewards }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const cardId = rewards.card.id;
  const hasRules = rewards.rules.length > 0;
  const currentRules = rewards.rules.filter(({ rule }) => (rule.validUntil ?? today) >= today);
  return (
    <Section
      title="Rewards"
      description={
        hasRules
          ? `An estimated ${formatWholeRupees(rewards.monthValue)} this month`
          : 'Not set up yet'
      }
      action={{
        label: 'Edit rules',
        onPress: () => navigation.navigate('RewardRules', { cardId }),
      }}
    >
      {/* While the product is unknown, the top of the card's screen asks for it. */}
      {hasRules || needsProduct(rewards.card) ? null : <ChooseProductRow card={rewards.card} />}
      <PointsRow cardId={cardId} />
      {hasRules ? (
        <Row
          icon="scale-balance"
          title="Is this card worth its fee?"
          onPress={() => navigation.navigate('CardValue', { cardId })}
        />
      ) : null}
      <RewardTermRows rewards={{ ...rewards, rules: currentRules }} />
    </Section>
  );
}

export function CardRewardsSection({ cardId }: { cardId: string }) {
  const query = useDatabaseQuery(getCardRewards, cardId, useToday());
  return (
    <QueryResult query={query}>{(rewards) => <RewardsSection rewards={rewards} />}</QueryResult>
  );
}
