import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getUserMessage } from './feedback/getUserMessage';
import { EmptyState } from './EmptyState';
import { SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface QueryResultProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, a spinner before its first result, or its failure with a retry. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>) {
  const { colors } = useTheme();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={getUserMessage(query.error, 'This could not be loaded.')}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label="Loading" color={colors.muted} style={styles.spinner} />;
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xxl },
});
