import { formatDayAndMonth } from '../../../model/dateFormats';
import { Banner } from '../../../ui/Banner';
import { linkPayment, unlinkPayment } from '../actions/periodActions';
import { formatBillName, formatPeriodName } from '../rules/labels';
import type { PaymentQuestion } from '../rules/questions';
import { describePayment } from './describePeriod';
import { useBillAction } from './useBillAction';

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
  const context = earlierPeriod
    ? `${formatBillName(bill)} is still open for ${formatPeriodName(bill, earlierPeriod)}.`
    : `It may be for ${formatBillName(bill)}, due on ${formatDayAndMonth(period.dueDate)}.`;
  return (
    <Banner
      tone="dueSoon"
      title={earlierPeriod ? 'Which bill was this payment for?' : 'Payment seen: is it this bill?'}
      message={`${describePayment(payment)}. ${context}`}
      actions={[
        { label: earlierPeriod ? 'Neither' : 'No', onPress: () => unlink.run(period) },
        ...answers,
      ]}
    />
  );
}
