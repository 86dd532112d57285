import { formatDayAndMonth } from '../../../model/dateFormats';
import { addDays, type IsoDate } from '../../../model/dates';
import { formatRupees } from '../../../model/money';
import type { Reminder } from '../../../model/reminder';
import type { CardDues } from './dues';
import { getRenewalDate } from './periods';
import type { ResolvedCard } from './resolveCard';
import { isAmountOwed, type Statement } from './settlement';
import { formatStatementTotal } from './statementText';
import { isFreeCard } from './waiver';

const DUE_REMINDER_DAYS = 3;
const RENEWAL_REMINDER_DAYS = 30;

// While the app is locked it cannot cancel a reminder, so each text stays true after a payment.
const ALREADY_PAID_NOTE = 'Ignore this if you have paid.';

type ReminderContent = Omit<Reminder, 'route'>;

function describeTotal(statement: Statement): string {
  return statement.total === null ? '' : `The bill was ${formatStatementTotal(statement)}. `;
}

function listStatementReminders(
  cardName: string,
  { cycle, dueDate }: Pick<Statement, 'cycle' | 'dueDate'>,
  totalText: string,
): ReminderContent[] {
  const body = `${totalText}The due date is ${formatDayAndMonth(dueDate)}. ${ALREADY_PAID_NOTE}`;
  return [
    { id: 'statement', date: cycle.end, title: `${cardName}: statement day`, body },
    {
      id: 'dueSoon',
      date: addDays(dueDate, -DUE_REMINDER_DAYS),
      title: `${cardName}: due date in ${DUE_REMINDER_DAYS} days`,
      body,
    },
    { id: 'due', date: dueDate, title: `${cardName}: due date today`, body },
  ];
}

function listRenewalReminders(card: ResolvedCard, today: IsoDate): ReminderContent[] {
  if (!card.anniversary || isFreeCard(card)) return [];
  const renewalDate = getRenewalDate(today, card.anniversary);
  const feeText = card.annualFee ? ` of ${formatRupees(card.annualFee)} plus GST` : '';
  return [
    {
      id: 'renewal',
      date: addDays(renewalDate, -RENEWAL_REMINDER_DAYS),
      title: `${card.account.name} renews on ${formatDayAndMonth(renewalDate)}`,
      body: `Unless it is waived, the annual fee${feeText} is charged then.`,
    },
  ];
}

/** The reminders of each unsettled statement, of the next statement and of the renewal. */
export function buildCardReminders(card: ResolvedCard, dues: CardDues, today: IsoDate): Reminder[] {
  const { name } = card.account;
  const reminders = dues.statements
    .filter(({ isSettled, dueDate }) => !isSettled && dueDate >= today)
    .flatMap((statement) => listStatementReminders(name, statement, describeTotal(statement)));
  if (dues.nextStatement && isAmountOwed(dues.outstandingAmount)) {
    reminders.push(...listStatementReminders(name, dues.nextStatement, ''));
  }
  return [...reminders, ...listRenewalReminders(card, today)]
    .filter(({ date }) => date >= today)
    .map((reminder) => ({
      ...reminder,
      id: `card:${card.id}:${reminder.id}:${reminder.date}`,
      route: { name: 'CardDetail', params: { cardId: card.id } },
    }));
}
