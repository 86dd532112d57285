import { type } from 'arktype';

import { rewardProgramSchema } from './rewardProgram';

export const cardSchema = type({
  '+': 'reject',
  /** The id of the card's account. */
  id: 'string > 0',
  rewardProgram: rewardProgramSchema,
});
export type Card = typeof cardSchema.infer;
