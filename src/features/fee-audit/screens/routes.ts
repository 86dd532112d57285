import type { RouteTable } from '../../../hooks/navigation';
import type { FlagGroup } from '../rules/flags';
import { FeeAuditScreen } from './FeeAuditScreen';
import { FlagGroupScreen } from './FlagGroupScreen';
import { FlagScreen } from './FlagScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    FeeAudit: undefined;
    FeeFlag: { flagId: string };
    FeeFlagGroup: { group: FlagGroup };
  }
}

export const FEE_AUDIT_ROUTES: RouteTable = {
  FeeAudit: FeeAuditScreen,
  FeeFlag: FlagScreen,
  FeeFlagGroup: FlagGroupScreen,
};
