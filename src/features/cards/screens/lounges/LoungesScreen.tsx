import { partition } from 'es-toolkit';
import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import type { LoungeRegion } from '../../../../model/records/lounge';
import { formatQuantity } from '../../../../model/text';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import { Block } from '../../../../ui/layout';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { SegmentedChoice } from '../../../../ui/SegmentedChoice';
import { Text } from '../../../../ui/Text';
import { listLoungeAccess, type CardLoungeAccess } from '../../queries/listLoungeAccess';
import type { ResolvedCard } from '../../rules/resolveCard';
import { LogVisitSheet, REGION_OPTIONS } from './LogVisitSheet';
import { LoungeAccessRow } from './LoungeAccessRow';

function formatAnswer(cardCount: number): string {
  return cardCount === 0 ? 'Not today' : `Yes, on ${formatQuantity(cardCount, 'card')}`;
}

function RegionAccess({ region, entries }: { region: LoungeRegion; entries: CardLoungeAccess[] }) {
  const navigation = useAppNavigation();
  const [visitedCard, setVisitedCard] = useState<ResolvedCard | null>(null);
  const regionEntries = entries.filter(({ access }) => access.region === region);
  if (regionEntries.length === 0) {
    return (
      <EmptyState
        icon="sofa-outline"
        message={`No card has ${region} lounge visits in its terms yet.`}
        action={{ label: 'See my cards', onPress: () => navigation.goBack() }}
      />
    );
  }
  const [available, unavailable] = partition(
    regionEntries,
    ({ access }) => access.status === 'available',
  );
  return (
    <>
      <Headline
        label="Will the lounge let me in?"
        value={formatAnswer(available.length)}
        caption="Tap a card to log a visit."
      />
      {[...available, ...unavailable].map(({ card, access }) => (
        <LoungeAccessRow
          key={card.id}
          title={card.account.name}
          access={access}
          onPress={() => setVisitedCard(card)}
        />
      ))}
      <Block>
        <Text variant="caption" tone="muted">
          Counted from the spend and visits in this app. The bank may leave out some spend, and not
          every lounge takes every card.
        </Text>
      </Block>
      {visitedCard ? (
        <LogVisitSheet card={visitedCard} region={region} onClose={() => setVisitedCard(null)} />
      ) : null}
    </>
  );
}

export function LoungesScreen() {
  const [region, setRegion] = useState<LoungeRegion>('domestic');
  const query = useDatabaseQuery(listLoungeAccess, useToday());
  return (
    <Screen title="Lounges">
      <Block>
        <SegmentedChoice
          label="Airport"
          options={REGION_OPTIONS}
          value={region}
          onChange={setRegion}
        />
      </Block>
      <QueryResult query={query}>
        {(entries) => <RegionAccess region={region} entries={entries} />}
      </QueryResult>
    </Screen>
  );
}
