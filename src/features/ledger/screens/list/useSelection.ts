import { xor } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from '../../../../hooks/useIsScreenFocused';

interface Selection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  selectIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isBackHandled = useIsScreenFocused() && selectedIds !== null && Platform.OS === 'android';

  useEffect(() => {
    if (!isBackHandled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isBackHandled]);

  return {
    selectedIds,
    selectIds: setSelectedIds,
    toggleId: (id) => setSelectedIds((ids) => xor(ids ?? [], [id])),
    endSelection: () => setSelectedIds(null),
  };
}
