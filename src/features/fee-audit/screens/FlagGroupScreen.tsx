import { FlashList } from '@shopify/flash-list';

import type { ScreenProps } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { listFlags } from '../queries/listFlags';
import { selectGroup } from '../rules/flags';
import { FLAG_GROUPS } from './FlagGroupSection';
import { FlagRow } from './FlagRow';

export function FlagGroupScreen({ route }: ScreenProps<'FeeFlagGroup'>) {
  const { group } = route.params;
  const query = useDatabaseQuery(listFlags, useToday());
  return (
    <Screen title={FLAG_GROUPS[group].title} isScrollable={false}>
      <QueryResult query={query}>
        {(flags) => (
          <FlashList
            data={selectGroup(flags, group)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <FlagRow flag={item} />}
            ListEmptyComponent={<EmptyState icon="check" message="Nothing is left here." />}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
