import type { RouteTable } from '../../../hooks/navigation';
import type { IsoDate } from '../../../model/dates';
import { CardDetailScreen } from './detail/CardDetailScreen';
import { CardFormScreen } from './forms/CardFormScreen';
import { CardTermsScreen } from './forms/CardTermsScreen';
import type { TermsSection } from './forms/termsSections';
import { LoungesScreen } from './lounges/LoungesScreen';
import { StatementScreen } from './statements/StatementScreen';
import { StatementsScreen } from './statements/StatementsScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    CardDetail: { cardId: string };
    CardForm: { cardId: string } | undefined;
    CardTerms: { cardId: string; section: TermsSection };
    CardStatements: { cardId: string };
    CardStatement: { cardId: string; statementDate: IsoDate };
    Lounges: undefined;
  }
}

export const CARD_ROUTES: RouteTable = {
  CardDetail: CardDetailScreen,
  CardForm: CardFormScreen,
  CardTerms: CardTermsScreen,
  CardStatements: StatementsScreen,
  CardStatement: StatementScreen,
  Lounges: LoungesScreen,
};
