import type { AppContext } from '../../../db/appContext';
import { toLedgerDate, type IsoDate } from '../../../model/dates';
import { createId } from '../../../model/identifiers';
import { UserError } from '../../../model/userError';
import { listPointsLots } from '../queries/listPointsLots';
import { getRewardCard } from '../queries/listRewardCards';
import {
  applyBalance,
  createEstimatedLot,
  redeemFromLots,
  sumPoints,
  type Lot,
} from '../rules/pointsLots';
import { formatPoints } from '../rules/rewardText';
import { updateRewardProgram } from './saveRewardProgram';

interface PointsInput {
  cardId: string;
  points: number;
}

/**
 * Stores the card's current lots as changed by `adjustLots`, and marks them as the snapshot that
 * later earnings and notices build on. `inputLot` is `points` as a lot earned today.
 */
function storeSnapshot(
  { database, device }: AppContext,
  { cardId, points }: PointsInput,
  adjustLots: (lots: Lot[], inputLot: Lot) => Lot[],
): Promise<void> {
  return database.write(async (writer) => {
    const now = device.clock.getNow();
    const today = toLedgerDate(now);
    const card = await getRewardCard(writer, cardId);
    const inputLot = createEstimatedLot(points, today, card.rewardProgram.pointValidityMonths);
    const lots = adjustLots(await listPointsLots(writer, card, today), inputLot);

    const storedLots = await writer.findRecords('pointsLots', { selector: { cardId } });
    await writer.removeRecords(
      'pointsLots',
      storedLots.map(({ id }) => id),
    );
    await writer.insertRecords(
      'pointsLots',
      lots.map((lot) => ({ ...lot, id: createId(), cardId })),
    );
    await updateRewardProgram(writer, cardId, { pointsSnapshotAt: now });
  });
}

export function setPointsBalance(context: AppContext, input: PointsInput): Promise<void> {
  return storeSnapshot(context, input, applyBalance);
}

/** For points that no purchase explains, such as a welcome bonus. */
export function addPoints(
  context: AppContext,
  { expiresOn, ...input }: PointsInput & { expiresOn: IsoDate | null },
): Promise<void> {
  return storeSnapshot(context, input, (lots, inputLot) => {
    if (expiresOn !== null && expiresOn < inputLot.earnedOn) {
      throw new UserError('That expiry date has passed.');
    }
    return [...lots, { ...inputLot, expiresOn, isEstimate: false }];
  });
}

export function redeemPoints(context: AppContext, input: PointsInput): Promise<void> {
  return storeSnapshot(context, input, (lots) => {
    const balance = sumPoints(lots);
    if (input.points > balance) {
      throw new UserError(
        `The balance is ${formatPoints(balance)}. If your bank shows more, correct it first.`,
      );
    }
    return redeemFromLots(lots, input.points);
  });
}
