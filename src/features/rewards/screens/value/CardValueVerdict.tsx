import { formatDayAndMonth } from '../../../../model/dateFormats';
import { countDaysBetween } from '../../../../model/dates';
import { formatWholeRupees, toPaise } from '../../../../model/money';
import { Banner } from '../../../../ui/Banner';
import { formatRequiredSpend } from '../../../cards/rules/cardText';
import type { CardValue } from '../../queries/getCardValue';

// A longer gap at the start of the year suggests that the ledger lacks that spend.
const MAX_INITIAL_GAP_DAYS = 45;

/** Whether the card leaves the user better off than the same spend on their other cards. */
export function CardValueVerdict({ value, isYearOpen }: { value: CardValue; isYearOpen: boolean }) {
  const { alternatives, waiver, fee } = value;
  const advantage = value.netValue - value.alternativeValue;
  const amount = formatWholeRupees(toPaise(Math.abs(advantage)));
  const sentences = [
    alternatives.length > 0
      ? `It left you ${amount} ${advantage >= 0 ? 'better' : 'worse'} off than the same spend on your other cards.`
      : `Its rewards are ${amount} ${advantage >= 0 ? 'more' : 'less'} than its costs.`,
  ];
  const isIncomplete =
    countDaysBetween(value.range.start, value.firstSpendDate) > MAX_INITIAL_GAP_DAYS;
  if (isIncomplete)
    sentences.push(`Its recorded spend starts on ${formatDayAndMonth(value.firstSpendDate)}.`);
  if (fee === null) sentences.push('Its annual fee is not known, so it is not counted.');
  if (isYearOpen && waiver && !waiver.isWaived) {
    sentences.push(
      `${formatRequiredSpend(waiver.remainingSpend)} more by ${formatDayAndMonth(waiver.cardYear.end)} waives the fee.`,
    );
  }

  const negativeTitle = isYearOpen || isIncomplete ? 'Not so far' : 'No, not on rewards alone';
  return (
    <Banner
      title={advantage >= 0 ? 'Yes, it pays its way' : negativeTitle}
      tone={advantage >= 0 ? 'moneyIn' : 'dueSoon'}
      message={sentences.join(' ')}
    />
  );
}
