import type { ReactNode } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { getCardDetail, type CardDetail } from '../queries/getCardDetail';

interface CardLoaderProps {
  cardId: string;
  /** Renders the whole screen. */
  children: (card: CardDetail) => ReactNode;
}

export function CardLoader({ cardId, children }: CardLoaderProps) {
  const query = useDatabaseQuery(getCardDetail, cardId, useToday());
  if (query.data) return children(query.data);
  return (
    <Screen title="Card">
      <QueryResult query={query}>
        {() => <EmptyState icon="credit-card-off-outline" message="This card no longer exists." />}
      </QueryResult>
    </Screen>
  );
}
