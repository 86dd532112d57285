import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { Row } from '../../../../ui/Row';
import { Sheet } from '../../../../ui/Sheet';
import {
  decidePeriod,
  linkPayment,
  swapPayments,
  unlinkPayment,
} from '../../actions/periodActions';
import type { BillDetail } from '../../queries/getBillDetail';
import { listSwapCandidates } from '../../rules/agenda';
import type { Payment } from '../../rules/billFacts';
import { formatBillName, formatPeriodName } from '../../rules/labels';
import { isUnpaid, type ResolvedPeriod } from '../../rules/resolveBill';
import { describePayment } from '../describePeriod';
import { useBillAction } from '../useBillAction';
import { LinkPaymentSheet } from './LinkPaymentSheet';
import { PaidElsewhereSheet } from './PaidElsewhereSheet';

interface PeriodSheetProps {
  detail: BillDetail;
  period: ResolvedPeriod;
  onClose: () => void;
}

function PaymentRows({
  detail,
  period,
  payment,
  onClose,
}: PeriodSheetProps & { payment: Payment }) {
  const navigation = useAppNavigation();
  const confirm = useBillAction(linkPayment, 'Marked as paid', onClose);
  const unlink = useBillAction(unlinkPayment, 'Payment unlinked', onClose);
  const swap = useBillAction(swapPayments, 'Payments swapped', onClose);
  const isInLedger = payment.accountId !== null;

  function openTransaction() {
    onClose();
    navigation.navigate('TransactionDetail', { transactionId: payment.id });
  }

  return (
    <>
      <Row
        icon="receipt-text-outline"
        title={describePayment(payment)}
        subtitle={payment.receipt ? 'The biller sent a receipt' : undefined}
        onPress={isInLedger ? openTransaction : undefined}
      />
      {period.status === 'confirm' ? (
        <Row
          icon="check"
          title="Yes, it is this bill"
          onPress={() => confirm.run(period, payment.id)}
        />
      ) : null}
      {listSwapCandidates(period, detail.siblings).map(({ bill, period: other }) => (
        <Row
          key={bill.id + other.scheduledDate}
          icon="swap-horizontal"
          title={`Swap with ${formatBillName(bill)}`}
          subtitle={other.payment ? describePayment(other.payment) : 'It has no payment yet'}
          onPress={() => swap.run(period, other)}
        />
      ))}
      <Row icon="link-off" title="Unlink payment" onPress={() => unlink.run(period)} />
    </>
  );
}

/** All that the user can decide about one period. */
export function PeriodSheet(props: PeriodSheetProps) {
  const { detail, period, onClose } = props;
  const [step, setStep] = useState<'actions' | 'link' | 'paidElsewhere'>('actions');
  const skip = useBillAction(decidePeriod, 'Marked as nothing due', onClose);
  const reopen = useBillAction(decidePeriod, 'Marked as unpaid', onClose);

  if (step === 'link') return <LinkPaymentSheet period={period} onClose={onClose} />;
  if (step === 'paidElsewhere') return <PaidElsewhereSheet period={period} onClose={onClose} />;
  return (
    <Sheet isOpen title={formatPeriodName(detail.bill, period)} onClose={onClose}>
      {period.payment ? <PaymentRows {...props} payment={period.payment} /> : null}
      <Row
        icon="link-variant"
        title={period.payment ? 'Link another payment' : 'Link a payment'}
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
      {period.decision && !period.payment ? (
        <Row icon="undo" title="Mark as unpaid" onPress={() => reopen.run(period, null)} />
      ) : null}
    </Sheet>
  );
}
