import { type } from 'arktype';

import { isoDateSchema } from '../dates';

/** Points that expire together, as of the card's `rewardProgram.pointsSnapshotAt`. */
export const pointsLotSchema = type({
  '+': 'reject',
  id: 'string > 0',
  cardId: 'string > 0',
  points: 'number.integer > 0',
  earnedOn: isoDateSchema,
  /** The last day on which the points can be used. Null when they do not expire. */
  expiresOn: isoDateSchema.or('null'),
  /** False when the bank or the user stated both the points and their expiry. */
  isEstimate: 'boolean',
});
export type PointsLot = typeof pointsLotSchema.infer;
