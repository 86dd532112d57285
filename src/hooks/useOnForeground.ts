import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from './useAppContext';

/** Calls `listener` each time the app returns to the foreground. */
export function useOnForeground(listener: () => void): void {
  const { lifecycle } = useAppContext().device;
  const handleForeground = useEffectEvent(listener);
  useEffect(
    () =>
      lifecycle.subscribeToVisibility((visibility) => {
        if (visibility === 'foreground') handleForeground();
      }),
    [lifecycle],
  );
}
