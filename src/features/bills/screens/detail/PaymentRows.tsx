import { useAppNavigation } from '../../../../hooks/navigation';
import { Row } from '../../../../ui/Row';
import { linkPayment, swapPayments, unlinkPayment } from '../../actions/periodActions';
import { listSwapCandidates } from '../../rules/agenda';
import type { Payment } from '../../rules/billFacts';
import { formatBillName } from '../../rules/labels';
import type { ResolvedBill, ResolvedPeriod } from '../../rules/resolveBill';
import { describePayment } from '../describePeriod';
import { useBillAction } from '../useBillAction';

interface PaymentRowsProps {
  period: ResolvedPeriod;
  payment: Payment;
  siblings: readonly ResolvedBill[];
  onDone: () => void;
}

/** The payment of a period, and what can be done with it. */
export function PaymentRows({ period, payment, siblings, onDone }: PaymentRowsProps) {
  const navigation = useAppNavigation();
  const confirm = useBillAction(linkPayment, 'Marked as paid', onDone);
  const unlink = useBillAction(unlinkPayment, 'Payment unlinked', onDone);
  const swap = useBillAction(swapPayments, 'Payments swapped', onDone);
  const isInLedger = payment.accountId !== null;

  function openTransaction() {
    onDone();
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
      {listSwapCandidates(period, siblings).map(({ bill, period: other }) => (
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
