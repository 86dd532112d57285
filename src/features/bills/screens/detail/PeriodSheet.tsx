import { useState } from 'react';

import { Row } from '../../../../ui/Row';
import { Sheet } from '../../../../ui/Sheet';
import { decidePeriod } from '../../actions/periodActions';
import type { BillDetail } from '../../queries/getBillDetail';
import { formatPeriodName } from '../../rules/labels';
import { isUnpaid, type ResolvedPeriod } from '../../rules/resolveBill';
import { useBillAction } from '../useBillAction';
import { LinkablePaymentRows } from './LinkablePaymentRows';
import { PaidElsewhereSheet } from './PaidElsewhereSheet';
import { PaymentRows } from './PaymentRows';

interface PeriodSheetProps {
  detail: BillDetail;
  period: ResolvedPeriod;
  onClose: () => void;
}

/** All that the user can decide about one period. */
export function PeriodSheet({ detail, period, onClose }: PeriodSheetProps) {
  const [step, setStep] = useState<'actions' | 'link' | 'paidElsewhere'>('actions');
  const skip = useBillAction(decidePeriod, 'Marked as nothing due', onClose);
  const reopen = useBillAction(decidePeriod, 'Marked as unpaid', onClose);
  const { payment, decision } = period;

  // The Sheet stays mounted across steps: iOS cannot present a modal while another one closes.
  if (step === 'link') {
    return (
      <Sheet isOpen title="Which payment was it?" onClose={onClose}>
        <LinkablePaymentRows billType={detail.bill.type} period={period} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={formatPeriodName(detail.bill, period)} onClose={onClose}>
      {payment ? (
        <PaymentRows
          period={period}
          payment={payment}
          siblings={detail.siblings}
          onDone={onClose}
        />
      ) : null}
      <Row
        icon="link-variant"
        title={payment ? 'Link another payment' : 'Link a payment'}
        subtitle="Choose from your transactions"
        onPress={() => setStep('link')}
      />
      {isUnpaid(period) ? (
        <>
          <Row
            icon="cash"
            title="Paid elsewhere"
            subtitle="In cash, or by someone else"
            onPress={() => setStep('paidElsewhere')}
          />
          <Row
            icon="calendar-remove-outline"
            title="Nothing due"
            subtitle="No bill came this time"
            onPress={() => skip.run(period, { kind: 'nothingDue' })}
          />
        </>
      ) : null}
      {decision && !payment ? (
        <Row icon="undo" title="Mark as unpaid" onPress={() => reopen.run(period, null)} />
      ) : null}
      {step === 'paidElsewhere' ? (
        <PaidElsewhereSheet period={period} onDone={onClose} onCancel={() => setStep('actions')} />
      ) : null}
    </Sheet>
  );
}
