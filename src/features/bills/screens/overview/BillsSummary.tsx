import { compact, countBy } from 'es-toolkit';

import { formatQuantity } from '../../../../model/text';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import type { BillsOverview } from '../../queries/getBillsOverview';
import type { Agenda } from '../../rules/agenda';

const INTRODUCTION = 'Add a bill once, and it is marked paid whenever you pay it.';

function describeAgenda({ open }: Agenda): string {
  const counts = countBy(open, ({ period }) => period.status);
  const parts = [
    counts.overdue ? `${counts.overdue} overdue` : '',
    counts.due ? `${counts.due} coming up` : '',
    counts.confirm ? `${counts.confirm} to confirm` : '',
  ];
  return compact(parts).join(' · ') || 'None of the bills you added is due';
}

export function BillsSummary({
  overview,
  onAddBill,
}: {
  overview: BillsOverview;
  onAddBill: () => void;
}) {
  const { hasBills, agenda, radar } = overview;
  if (hasBills) {
    return (
      <Headline
        label="Left to pay this month"
        value={agenda.leftToPay}
        caption={describeAgenda(agenda)}
      />
    );
  }
  if (radar.length > 0) {
    return (
      <Headline
        label="Found in your payments"
        value={formatQuantity(radar.length, 'provider')}
        caption={INTRODUCTION}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-text-outline"
      message={INTRODUCTION}
      action={{ label: 'Add your first bill', onPress: onAddBill }}
    />
  );
}
