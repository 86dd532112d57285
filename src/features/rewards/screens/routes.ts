import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    BestCard: { billId: string } | undefined;
    CardCatalogue: { cardId: string };
    CardPoints: { cardId: string };
    RewardRules: { cardId: string } | undefined;
  }
}

export const REWARD_ROUTES: RouteTable = {};
