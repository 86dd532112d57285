import { useState } from 'react';

import { formatDate } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/Row';
import { Sheet } from '../../../../ui/Sheet';
import { dismissSuggestions } from '../../actions/dismissSuggestions';
import { linkPayment } from '../../actions/periodActions';
import { BILL_TYPES } from '../../data/billTypes';
import type { Agenda } from '../../rules/agenda';
import { formatBillName, formatPeriodAmount, formatPeriodName } from '../../rules/labels';
import type { RadarEntry } from '../../rules/radar';
import { useBillAction } from '../useBillAction';

interface RadarSheetProps {
  entry: RadarEntry;
  agenda: Agenda;
  onClose: () => void;
}

/** Lists one provider's unmatched payments, to link one to a bill or dismiss them all. */
export function RadarSheet({ entry: { latest, payments }, agenda, onClose }: RadarSheetProps) {
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const link = useBillAction(linkPayment, 'Payment linked', onClose);
  const dismiss = useBillAction(dismissSuggestions, 'Dismissed from Radar', onClose);
  const openEntries = [...agenda.open, ...agenda.later];

  if (paymentId !== null) {
    return (
      <Sheet isOpen title="Which bill did it pay?" onClose={onClose}>
        {openEntries.map(({ bill, period }) => (
          <Row
            key={bill.id + period.scheduledDate}
            icon={BILL_TYPES[bill.type].icon}
            title={formatBillName(bill)}
            subtitle={`${formatPeriodName(bill, period)} · ${formatPeriodAmount(period)}`}
            onPress={() => link.run(period, paymentId)}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={latest.merchant || 'Unnamed payee'}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label="Dismiss from Radar"
          onPress={() => dismiss.run(payments.map(({ id }) => id))}
        />
      }
    >
      {[...payments].reverse().map(({ id, amount, date }) => (
        <Row
          key={id}
          title={formatRupees(amount)}
          subtitle={formatDate(date)}
          action={
            openEntries.length > 0 ? (
              <Button
                variant="text"
                label="Link to a bill"
                accessibilityLabel={`Link to a bill: ${formatDate(date)}`}
                onPress={() => setPaymentId(id)}
              />
            ) : null
          }
        />
      ))}
    </Sheet>
  );
}
