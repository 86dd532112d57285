import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    CardDetail: { cardId: string };
    CardForm: { cardId: string } | undefined;
  }
}

export const CARD_ROUTES: RouteTable = {};
