import { useEffect, useRef } from 'react';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getHistoryScanState } from '../inbox/scanHistory';
import { usePermission } from './usePermission';

/** Offers the scan of past messages when SMS permission is granted and no scan has run yet. */
export function useHistoryScanOffer(): void {
  const navigation = useAppNavigation();
  const { isGranted } = usePermission('sms');
  const { data: scanState } = useDatabaseQuery(getHistoryScanState);
  const wasGrantedRef = useRef(isGranted);

  useEffect(() => {
    const isNewGrant = wasGrantedRef.current === false && isGranted;
    wasGrantedRef.current = isGranted;
    if (isNewGrant && scanState === 'notStarted' && navigation.isFocused()) {
      navigation.navigate('InboxScan');
    }
  }, [isGranted, scanState, navigation]);
}
