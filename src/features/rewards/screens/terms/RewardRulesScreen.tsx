import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { getCardRewards, type CardRewards } from '../../queries/getCardRewards';
import { findCatalogueEntry } from '../../rules/catalogue';
import { isBaseRule } from '../../rules/rewardTerms';
import { ChooseProductRow } from '../catalogue/ChooseProductRow';
import { EntryNotes } from '../catalogue/EntryNotes';
import { formatPointValue } from '../../rules/rewardText';
import { AddRuleRow } from './AddRuleRow';
import { RewardCardList } from './RewardCardList';
import { RewardTermRows } from './RewardTermRows';

function CardRules({ rewards }: { rewards: CardRewards }) {
  const navigation = useAppNavigation();
  const { card } = rewards;
  const cardId = card.id;
  const entry = findCatalogueEntry(card.catalogueId);
  return (
    <>
      <ChooseProductRow card={card} />
      <Row
        icon="tune-variant"
        title="Point value and exclusions"
        subtitle={`A point is worth ₹${formatPointValue(card.rewardProgram.pointValue)}`}
        onPress={() => navigation.navigate('RewardProgramForm', { cardId })}
      />
      <Section
        title={`What ${card.account.name} earns`}
        description="Estimates. Your bank has the last word."
      >
        {card.rules.some(isBaseRule) ? null : (
          <Row
            icon="percent-outline"
            iconTone="accent"
            title="Set the base rate"
            subtitle="What the card pays when no rule applies"
            onPress={() => navigation.navigate('RewardRuleForm', { cardId, isBaseRate: true })}
          />
        )}
        <AddRuleRow cardId={cardId} />
        <RewardTermRows rewards={rewards} />
      </Section>
      {entry ? (
        <Section title="About these terms">
          <EntryNotes entry={entry} />
        </Section>
      ) : null}
    </>
  );
}

function CardRulesQuery({ cardId }: { cardId: string }) {
  const query = useDatabaseQuery(getCardRewards, cardId, useToday());
  return <QueryResult query={query}>{(rewards) => <CardRules rewards={rewards} />}</QueryResult>;
}

export function RewardRulesScreen({ route }: ScreenProps<'RewardRules'>) {
  return (
    <Screen title="Reward rules">
      {route.params ? <CardRulesQuery cardId={route.params.cardId} /> : <RewardCardList />}
    </Screen>
  );
}
