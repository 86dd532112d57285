import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatDate, formatDayAndMonth } from '../../../model/dateFormats';
import { formatRupees, sumPaise } from '../../../model/money';
import { formatQuantity } from '../../../model/text';
import { Amount } from '../../../ui/Amount';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Headline } from '../../../ui/Headline';
import { Inline } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { StatusLabel } from '../../../ui/StatusLabel';
import { addBill } from '../actions/billActions';
import { dismissSuggestions } from '../actions/dismissSuggestions';
import { BILL_TYPES } from '../data/billTypes';
import { listRecurringPayments } from '../queries/listRecurringPayments';
import { formatCadence } from '../rules/labels';
import type { RecurringPayment } from '../rules/recurring';
import { useBillAction } from './useBillAction';

function RecurringRow({ payment }: { payment: RecurringPayment }) {
  const { id, latest, nextDate, priceRise, draft } = payment;
  const add = useBillAction(addBill, `${latest.merchant} added to your bills`);
  const dismiss = useBillAction(dismissSuggestions, `${latest.merchant} dismissed`);
  const nextLabel = nextDate < useToday() ? 'expected' : 'next';
  return (
    <Row
      icon={BILL_TYPES[draft.type].icon}
      title={latest.merchant}
      subtitle={`${formatCadence(draft.schedule)} · ${nextLabel} ${formatDayAndMonth(nextDate)}`}
      trailing={<Amount value={latest.amount} />}
    >
      {priceRise ? (
        <StatusLabel
          tone="dueSoon"
          icon="trending-up"
          label={`Up from ${formatRupees(priceRise.previousAmount)} on ${formatDate(priceRise.date)}`}
        />
      ) : null}
      <Inline justify="flex-end">
        <Button
          variant="text"
          label="Not a bill"
          accessibilityLabel={`Not a bill: ${latest.merchant}`}
          onPress={() => dismiss.run([id])}
        />
        <Button
          variant="text"
          label="+ Add bill"
          accessibilityLabel={`+ Add bill for ${latest.merchant}`}
          onPress={() => add.run(draft)}
        />
      </Inline>
    </Row>
  );
}

function RecurringList({ payments }: { payments: readonly RecurringPayment[] | null }) {
  const navigation = useAppNavigation();
  if (!payments) {
    return (
      <EmptyState
        icon="lock-outline"
        message="Pro finds the subscriptions and bills in your history, and shows when a price has gone up."
        action={{ label: 'See Pro', onPress: () => navigation.navigate('Upgrade') }}
      />
    );
  }
  if (payments.length === 0) {
    return (
      <EmptyState
        icon="calendar-sync-outline"
        message="A payment that is not yet a bill shows here once it has come three times at a steady interval."
        action={{ label: 'Add a bill by hand', onPress: () => navigation.navigate('AddBill') }}
      />
    );
  }
  return (
    <>
      <Headline
        label="Monthly cost"
        value={sumPaise(payments.map(({ monthlyCost }) => monthlyCost))}
        caption={`${formatQuantity(payments.length, 'recurring payment')} not in your bills yet`}
      />
      {payments.map((payment) => (
        <RecurringRow key={payment.id} payment={payment} />
      ))}
    </>
  );
}

export function RecurringPaymentsScreen() {
  const query = useDatabaseQuery(listRecurringPayments, useToday());
  return (
    <Screen title="Recurring payments">
      <QueryResult query={query}>{(payments) => <RecurringList payments={payments} />}</QueryResult>
    </Screen>
  );
}
