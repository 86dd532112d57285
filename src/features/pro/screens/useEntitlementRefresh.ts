import { useEffect } from 'react';

import { useAction } from '../../../hooks/useAction';
import { useAppContext } from '../../../hooks/useAppContext';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { refreshEntitlement } from '../purchases';

/** Checks the store on each open, and when it reports a change. */
export function useEntitlementRefresh(): void {
  const { billing } = useAppContext().device;
  const { run: runRefresh } = useAction(refreshEntitlement);
  useOnForeground(runRefresh);
  useEffect(() => {
    runRefresh();
    return billing.subscribeToPurchaseUpdates(runRefresh);
  }, [billing, runRefresh]);
}
