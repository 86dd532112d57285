import type { Reader } from '../../../db/reader';
import { addMonthsToDate, type DateRange, type IsoDate } from '../../../model/dates';
import type { Card } from '../../../model/records/card';
import { getWaiverProgress } from '../../cards/queries/getWaiverProgress';
import { listCards } from '../../cards/queries/listCards';
import { listStatementNotices } from '../../cards/queries/listStatementNotices';
import type { WaiverProgress } from '../../cards/rules/waiver';
import { isAnnualFee } from '../rules/annualFees';
import { LATE_CHARGE_KINDS } from '../rules/auditLateCharges';
import type { AuditInput, AuditRow } from '../rules/finding';
import { listCharges, listCredits, listPurchases, selectAuditRows } from './auditRows';

const AUDIT_MONTH_COUNT = 24;
const MAX_NOTICE_COUNT = 150;
/** From a fee, this reaches the card year that it follows, also when it is billed a month early. */
const WAIVER_LOOKBACK_MONTHS = 11;

async function getWaivers(reader: Reader, card: Card, charges: readonly AuditRow[]) {
  const waiversByChargeId = new Map<string, WaiverProgress>();
  for (const { id, date } of charges.filter(isAnnualFee)) {
    const waiver = await getWaiverProgress(
      reader,
      card,
      addMonthsToDate(date, -WAIVER_LOOKBACK_MONTHS),
    );
    if (waiver) waiversByChargeId.set(id, waiver);
  }
  return waiversByChargeId;
}

async function getPaymentHistory(
  reader: Reader,
  card: Card,
  charges: readonly AuditRow[],
  range: DateRange,
) {
  const hasLateCharge = LATE_CHARGE_KINDS.some((kind) =>
    charges.some(({ chargeType }) => chargeType === kind),
  );
  if (!hasLateCharge) return { payments: [], borrowingDates: [], statementNotices: [] };
  const rows = await selectAuditRows(
    reader,
    { cards: [card], range },
    {
      index: 'byAccount',
      condition:
        "(kind IN ('cardPayment', 'emiPrincipal') OR category = 'cash' OR channel = 'atm')",
    },
  );
  return {
    payments: rows.filter(({ kind }) => kind === 'cardPayment'),
    borrowingDates: rows.filter(({ kind }) => kind !== 'cardPayment').map(({ date }) => date),
    statementNotices: await listStatementNotices(reader, card.id, MAX_NOTICE_COUNT),
  };
}

/** One input for each card that is not deleted. */
export async function loadAuditInputs(
  reader: Reader,
  today: IsoDate,
): Promise<Omit<AuditInput, 'claimedIds'>[]> {
  const range = { start: addMonthsToDate(today, -AUDIT_MONTH_COUNT), end: today };
  const scope = { cards: await listCards(reader), range };
  const charges = await listCharges(reader, scope);
  const credits = await listCredits(reader, scope, charges);
  const purchases = await listPurchases(reader, scope, charges);
  const imports = await reader.findRecords('imports');
  return Promise.all(
    scope.cards.map(async (card) => {
      const isOfCard = ({ accountId }: { accountId: string }) => accountId === card.id;
      const cardCharges = charges.filter(isOfCard);
      return {
        card,
        range,
        charges: cardCharges,
        credits: credits.filter(isOfCard),
        purchases: purchases.filter(isOfCard),
        importedPeriods: imports.filter(isOfCard).map(({ period }) => period),
        waiversByChargeId: await getWaivers(reader, card, cardCharges),
        ...(await getPaymentHistory(reader, card, cardCharges, range)),
      };
    }),
  );
}
