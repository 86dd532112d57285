import { addDays } from '../../model/dates';
import { formatRupees } from '../../model/money';
import type { Reminder } from '../../model/reminder';
import type { ReminderSource } from '../reminders/reminderSource';
import { listFlags } from './queries/listFlags';
import { selectGroup, type Flag } from './rules/flags';
import { describeEscalation } from './rules/flagText';
import { getFollowUpDates, REPLY_WAIT_DAYS } from './rules/followUp';

const DEADLINE_REMINDER_DAYS = 7;

function buildReminders({ id, decision, card, total }: Flag): Reminder[] {
  if (!decision.sentOn) return [];
  const { replyDate, ombudsmanDeadline } = getFollowUpDates(decision.sentOn);
  const claimText = `${formatRupees(total)} claim on ${card.account.name}`;
  const content = {
    body: describeEscalation(decision.sentOn),
    route: { name: 'FeeFlag', params: { flagId: id } },
  };
  return [
    {
      ...content,
      id: `claim:${id}:reply`,
      date: replyDate,
      title: `${REPLY_WAIT_DAYS} days since your ${claimText}`,
    },
    {
      ...content,
      id: `claim:${id}:deadline`,
      date: addDays(ombudsmanDeadline, -DEADLINE_REMINDER_DAYS),
      title: `${DEADLINE_REMINDER_DAYS} days left to escalate your ${claimText}`,
    },
  ];
}

export const listClaimReminders: ReminderSource = async (reader, today) => {
  const decisions = await reader.findRecords('feeFlags');
  if (!decisions.some(({ status }) => status === 'sent')) return [];
  const flags = selectGroup(await listFlags(reader, today), 'sent');
  return flags.flatMap(buildReminders).filter(({ date }) => date >= today);
};
