import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { formatQuantity } from '../../../../model/text';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { listRewardCards } from '../../queries/listRewardCards';
import { getCardLabel } from '../../rules/catalogue';
import type { RewardCard } from '../../rules/rewardTerms';

function describeRuleCount({ rules }: RewardCard): string {
  if (rules.length === 0) return 'No rules yet';
  const customCount = rules.filter(({ isCustom }) => isCustom).length;
  const total = formatQuantity(rules.length, 'rule');
  return customCount > 0 ? `${total}, ${customCount} added by you` : total;
}

export function RewardCardList() {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(listRewardCards);
  return (
    <QueryResult query={query}>
      {(cards) =>
        cards.length === 0 ? (
          <EmptyState
            icon="credit-card-plus-outline"
            message="Reward rules belong to a card, so add one first."
            action={{ label: 'Add a card', onPress: () => navigation.navigate('CardForm') }}
          />
        ) : (
          cards.map((card) => (
            <Row
              key={card.id}
              icon="credit-card-outline"
              title={getCardLabel(card)}
              subtitle={describeRuleCount(card)}
              onPress={() => navigation.push('RewardRules', { cardId: card.id })}
            />
          ))
        )
      }
    </QueryResult>
  );
}
