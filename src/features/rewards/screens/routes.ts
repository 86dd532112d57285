import type { RouteTable } from '../../../hooks/navigation';
import { BestCardScreen } from './bestCard/BestCardScreen';
import { CardCatalogueScreen } from './catalogue/CardCatalogueScreen';
import { CardPointsScreen } from './points/CardPointsScreen';
import { RewardProgramFormScreen } from './terms/RewardProgramFormScreen';
import { RewardRuleFormScreen } from './terms/RewardRuleFormScreen';
import { RewardRulesScreen } from './terms/RewardRulesScreen';
import { CardValueScreen } from './value/CardValueScreen';
import { MissedRewardsScreen } from './value/MissedRewardsScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    BestCard: { billId: string } | undefined;
    CardCatalogue: { cardId: string };
    CardPoints: { cardId: string };
    CardValue: { cardId: string };
    MissedRewards: undefined;
    RewardProgramForm: { cardId: string };
    RewardRuleForm: { cardId: string; ruleId?: string; isBaseRate: boolean };
    RewardRules: { cardId: string } | undefined;
  }
}

export const REWARD_ROUTES: RouteTable = {
  BestCard: BestCardScreen,
  CardCatalogue: CardCatalogueScreen,
  CardPoints: CardPointsScreen,
  CardValue: CardValueScreen,
  MissedRewards: MissedRewardsScreen,
  RewardProgramForm: RewardProgramFormScreen,
  RewardRuleForm: RewardRuleFormScreen,
  RewardRules: RewardRulesScreen,
};
