import { useAppNavigation } from '../../../hooks/navigation';
import { formatMonth } from '../../../model/dateFormats';
import type { IsoMonth } from '../../../model/dates';
import { EmptyState } from '../../../ui/EmptyState';

export function EmptyMonth({ month }: { month: IsoMonth }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="chart-donut"
      message={`No spending recorded in ${formatMonth(month)}.`}
      action={{
        label: 'Fill it from a statement',
        variant: 'secondary',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
