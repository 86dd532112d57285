import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { PermissionName, PermissionResult } from '../../../device/permissions';
import { useAppContext } from '../../../hooks/useAppContext';

interface PermissionState {
  /** Undefined until the phone has answered. Checked again on each return to the foreground. */
  isGranted: boolean | undefined;
  /** Whether the last request showed that only the system's settings can grant it. */
  isBlocked: boolean;
  requestPermission: () => Promise<PermissionResult>;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useAppContext().device;
  const [isBlocked, setIsBlocked] = useState(false);
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.isGranted(name),
  });

  async function requestPermission(): Promise<PermissionResult> {
    const result = await permissions.requestPermission(name);
    setIsBlocked(result === 'blocked');
    await refetch();
    return result;
  }

  return { isGranted, isBlocked, requestPermission };
}
