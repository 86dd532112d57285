import { formatDayAndMonth } from '../../../model/dateFormats';
import { Banner } from '../../../ui/Banner';
import { linkPayment, unlinkPayment } from '../actions/periodActions';
import { formatBillName, formatPeriodName } from '../rules/labels';
import { isSameConsumerNo } from '../rules/payee';
import type { PaymentQuestion } from '../rules/questions';
import { isBillerHidden } from '../rules/receipts';
import { describePayment } from './describePeriod';
import { useBillAction } from './useBillAction';

function explainQuestion({ bill, payment, period, earlierPeriod }: PaymentQuestion): string {
  const name = formatBillName(bill);
  if (earlierPeriod) return `${name} is still unpaid for ${formatPeriodName(bill, earlierPeriod)}.`;
  const billText = `${name}, due on ${formatDayAndMonth(period.dueDate)}`;
  if (isBillerHidden(payment)) return `It names no biller, but the amount fits ${billText}.`;
  if (payment.receipt && isSameConsumerNo(payment.receipt.consumerNo, bill.consumerNo) === false) {
    return `Its receipt has another consumer number, but the amount fits ${billText}.`;
  }
  return `That is an unusual amount for ${billText}.`;
}

/** Asks the first of `questions`. Its answer may settle the others. */
export function QuestionBanner({
  questions: [question],
}: {
  questions: readonly PaymentQuestion[];
}) {
  const link = useBillAction(linkPayment, 'Marked as paid');
  const unlink = useBillAction(unlinkPayment, 'Payment unlinked');
  if (!question) return null;

  const { bill, payment, period, earlierPeriod } = question;
  const answers = (earlierPeriod ? [earlierPeriod, period] : [period]).map((answer) => ({
    label: earlierPeriod ? formatPeriodName(bill, answer) : 'Yes, it is',
    onPress: () => link.run(answer, payment.id),
  }));
  return (
    <Banner
      tone="dueSoon"
      title={earlierPeriod ? 'Which bill was this payment for?' : 'Payment seen: is it this bill?'}
      message={`${describePayment(payment)}. ${explainQuestion(question)}`}
      actions={[
        { label: earlierPeriod ? 'Neither' : 'No', onPress: () => unlink.run(period) },
        ...answers,
      ]}
    />
  );
}
