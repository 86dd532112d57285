import type { RouteTable } from '../../../hooks/navigation';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    FeeAudit: undefined;
  }
}

export const FEE_AUDIT_ROUTES: RouteTable = {};
