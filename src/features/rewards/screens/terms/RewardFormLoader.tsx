import { useState, type ReactNode } from 'react';

import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { getRewardFormData, type RewardFormData } from '../../queries/getRewardFormData';

interface RewardFormLoaderProps {
  title: string;
  cardId: string;
  children: (formData: RewardFormData) => ReactNode;
}

/** A form keeps its first values, so this waits for a stale cached result to be replaced. */
export function RewardFormLoader({ title, cardId, children }: RewardFormLoaderProps) {
  const { data, error, refetch, isStale, isFetchedAfterMount } = useDatabaseQuery(
    getRewardFormData,
    cardId,
    useToday(),
  );
  const [wasStaleOnMount] = useState(isStale);
  if (data && (isFetchedAfterMount || !wasStaleOnMount)) return children(data);
  return (
    <Screen title={title}>
      <QueryResult query={{ data: undefined, error, refetch }}>{() => null}</QueryResult>
    </Screen>
  );
}
