import type { Reader } from '../../../db/reader';
import { getSettings } from '../../../db/settings';
import type { IsoDate } from '../../../model/dates';
import type { Bill } from '../../../model/records/bill';
import { buildAgenda, type Agenda } from '../rules/agenda';
import type { BillNotice } from '../rules/billFacts';
import { listQuestions, type PaymentQuestion } from '../rules/questions';
import { buildRadar, type RadarEntry } from '../rules/radar';
import { buildRunway, type Runway } from '../rules/runway';
import { getBillsState } from './getBillsState';
import { suggestCards, type CardSuggestion } from './suggestCards';

export interface BillsOverview {
  hasBills: boolean;
  agenda: Agenda;
  questions: PaymentQuestion[];
  pausedBills: Bill[];
  cardSuggestions: CardSuggestion[];
  pendingNotices: BillNotice[];
  radar: RadarEntry[];
  runway: Runway;
}

export async function getBillsOverview(reader: Reader, today: IsoDate): Promise<BillsOverview> {
  const { bills, unmatchedPayments, pendingNotices } = await getBillsState(reader, today);
  const { dismissedIds } = await getSettings(reader, 'bills');
  return {
    hasBills: bills.length > 0,
    agenda: buildAgenda(bills, today),
    questions: bills.flatMap(listQuestions),
    pausedBills: bills.map(({ bill }) => bill).filter(({ active }) => !active),
    cardSuggestions: await suggestCards(reader, bills, today),
    pendingNotices,
    radar: buildRadar(unmatchedPayments, dismissedIds, today),
    runway: buildRunway(bills, today),
  };
}
