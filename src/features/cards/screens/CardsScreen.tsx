import { compact } from 'es-toolkit';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { sumPaise } from '../../../model/money';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Headline } from '../../../ui/Headline';
import { IconButton } from '../../../ui/IconButton';
import { Block, Inline } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { BestCardButton } from '../../rewards/screens/BestCardButton';
import { listCardSummaries, type CardSummary } from '../queries/listCardSummaries';
import { describeTotalDue } from '../rules/duesText';
import { CardRow } from './CardRow';
import { DeletedCardBanners } from './DeletedCardBanners';

function TotalDueHeadline({ cards }: { cards: readonly CardSummary[] }) {
  const statements = compact(cards.map(({ dues }) => dues.payableStatement));
  const amounts = compact(statements.map(({ remainingAmount }) => remainingAmount));
  const isUnknown = statements.length > 0 && amounts.length === 0;
  return (
    <Headline
      label="Total due"
      value={isUnknown ? 'Not known' : sumPaise(amounts)}
      caption={describeTotalDue(statements)}
    />
  );
}

function CardList({ cards }: { cards: readonly CardSummary[] }) {
  const navigation = useAppNavigation();
  return (
    <>
      <TotalDueHeadline cards={cards} />
      <Block>
        <Inline>
          <BestCardButton variant="secondary" />
          <Button
            isExpanded
            variant="secondary"
            icon="sofa-outline"
            label="Lounges"
            onPress={() => navigation.navigate('Lounges')}
          />
        </Inline>
      </Block>
      {cards.map((card) => (
        <CardRow key={card.id} card={card} />
      ))}
    </>
  );
}

export function CardsScreen() {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(listCardSummaries, useToday());
  const addAction = { label: 'Add card', onPress: () => navigation.navigate('CardForm') };
  return (
    <Screen
      title="Cards"
      actions={query.data?.length ? <IconButton icon="plus" {...addAction} /> : null}
    >
      <DeletedCardBanners />
      <QueryResult query={query}>
        {(cards) =>
          cards.length > 0 ? (
            <CardList cards={cards} />
          ) : (
            <EmptyState
              icon="credit-card-outline"
              message="A card appears here with its first bank alert, or you can add it now."
              action={addAction}
            />
          )
        }
      </QueryResult>
    </Screen>
  );
}
