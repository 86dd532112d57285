import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { formatWholeRupees } from '../../../../model/money';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { getFeatureAccess } from '../../../pro/getFeatureAccess';
import { ProBadge } from '../../../pro/screens/ProBadge';
import type { Runway } from '../../rules/runway';

export function PlanningSection({ runway }: { runway: Runway }) {
  const navigation = useAppNavigation();
  const { data: access } = useDatabaseQuery(getFeatureAccess);
  return (
    <Section title="Plan ahead">
      {runway.total > 0 ? (
        <Row
          icon="chart-bar"
          title="Runway"
          subtitle={`${formatWholeRupees(runway.total)} over the next 12 months`}
          onPress={() => navigation.navigate('Runway')}
        />
      ) : null}
      <Row
        icon="calendar-sync-outline"
        title="Recurring payments"
        subtitle="Find subscriptions and price rises"
        action={access?.recurringDetection ? null : <ProBadge feature="recurringDetection" />}
        onPress={() => navigation.navigate('RecurringPayments')}
      />
    </Section>
  );
}
