import { addDays, type IsoDate } from '../../../model/dates';

export const REPLY_WAIT_DAYS = 30;
const OMBUDSMAN_FILING_DAYS = 90;
export const OMBUDSMAN_SITE = 'cms.rbi.org.in';

/** A reply after `replyDate` moves `ombudsmanDeadline` later, so the deadline given is safe. */
export function getFollowUpDates(sentOn: IsoDate) {
  const replyDate = addDays(sentOn, REPLY_WAIT_DAYS);
  return { replyDate, ombudsmanDeadline: addDays(replyDate, OMBUDSMAN_FILING_DAYS) };
}
