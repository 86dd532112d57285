import { type } from 'arktype';

export const pointsLotSchema = type({
  '+': 'reject',
  id: 'string > 0',
  cardId: 'string > 0',
});
export type PointsLot = typeof pointsLotSchema.infer;
