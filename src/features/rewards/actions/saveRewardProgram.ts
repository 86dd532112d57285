import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import type { RewardProgram } from '../../../model/records/rewardProgram';
import { getCardRecord, updateCard } from '../../cards/actions/updateCard';

export async function updateRewardProgram(
  writer: Writer,
  cardId: string,
  changes: Partial<RewardProgram>,
): Promise<void> {
  const { rewardProgram } = await getCardRecord(writer, cardId);
  await updateCard(writer, cardId, { rewardProgram: { ...rewardProgram, ...changes } });
}

export function saveRewardProgram(
  { database }: AppContext,
  { cardId, changes }: { cardId: string; changes: Partial<RewardProgram> },
): Promise<void> {
  return database.write((writer) => updateRewardProgram(writer, cardId, changes));
}
